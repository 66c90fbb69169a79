import ShieldTick from 'iconsax-react-nativejs/dist/cjs/ShieldTick';
import type { ReactElement } from 'react';
import { EmptyState, GridScreen, Section, usePaging } from '../../components';
import { listExpiredAnalyzers, listFindings } from '../../database/queries/audit';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import type { AuditCheck, HouseCheck } from '../../domain/audit/audit';
import { useLocalQuery, useRetainedLocalQuery } from '../../hooks/useLocalQuery';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { AnalyzerCard } from '../analyzer/AnalyzerCard';
import { MatterCard } from '../enforcement/MatterCard';
import { RecordGapCard } from './RecordGapCard';

const PAGE_SIZE = 30;

export function AuditFindingsScreen(): ReactElement {
  const { check } = useRouteParams<'AuditFindings'>();
  return <FindingList key={check} check={check} />;
}

export function FindingList({ check }: { check: AuditCheck }): ReactElement {
  return check === 'expiredAnalyzer' ? <AnalyzerList /> : <HouseList check={check} />;
}

function useListFrame(check: AuditCheck): {
  title: string;
  listHeader: ReactElement;
  empty: ReactElement;
} {
  const { t } = useTranslation('audit');
  return {
    title: t(`checks.${check}.title`),
    listHeader: <Section hint={t(`checks.${check}.rule`)} />,
    empty: <EmptyState icon={ShieldTick} tone="good" title={t('nothingFound')} />,
  };
}

function HouseList({ check }: { check: HouseCheck }): ReactElement {
  const frame = useListFrame(check);
  const { limit, loadMore } = usePaging(check, PAGE_SIZE);
  const findings = useRetainedLocalQuery(listFindings, check, useToday(), limit);
  return (
    <GridScreen
      {...frame}
      items={findings}
      getKey={({ propertyId, sourceId, periodEnd }) => [propertyId, sourceId, periodEnd].join()}
      renderItem={(finding) =>
        finding.matter ? (
          <MatterCard matter={finding.matter} address={formatStreetLine(finding)} />
        ) : (
          <RecordGapCard check={check} finding={finding} />
        )
      }
      onEndReached={() => loadMore(findings?.length)}
    />
  );
}

function AnalyzerList(): ReactElement {
  const frame = useListFrame('expiredAnalyzer');
  const analyzers = useLocalQuery(listExpiredAnalyzers, useToday());
  return (
    <GridScreen
      {...frame}
      items={analyzers}
      getKey={({ id }) => id}
      renderItem={(analyzer) => <AnalyzerCard analyzer={analyzer} />}
    />
  );
}
