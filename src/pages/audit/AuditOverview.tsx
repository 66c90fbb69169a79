import ClipboardClose from 'iconsax-react-nativejs/dist/cjs/ClipboardClose';
import ClipboardTick from 'iconsax-react-nativejs/dist/cjs/ClipboardTick';
import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import Eye from 'iconsax-react-nativejs/dist/cjs/Eye';
import Judge from 'iconsax-react-nativejs/dist/cjs/Judge';
import NoteRemove from 'iconsax-react-nativejs/dist/cjs/NoteRemove';
import ProfileRemove from 'iconsax-react-nativejs/dist/cjs/ProfileRemove';
import SearchStatus from 'iconsax-react-nativejs/dist/cjs/SearchStatus';
import ShieldTick from 'iconsax-react-nativejs/dist/cjs/ShieldTick';
import Speedometer from 'iconsax-react-nativejs/dist/cjs/Speedometer';
import Timer1 from 'iconsax-react-nativejs/dist/cjs/Timer1';
import type { ReactElement } from 'react';
import {
  Banner,
  Button,
  EmptyState,
  FlameIcon,
  MenuSection,
  Screen,
  SummaryCard,
  SummaryGrid,
  useBusyAction,
  useToast,
  type IconComponent,
} from '../../components';
import { countFindings } from '../../database/queries/audit';
import type { AuditCheck } from '../../domain/audit/audit';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { recordQuarterlyCheck } from '../../services/audit/quarterlyCheck';
import type { Tone } from '../../theme';
import { RegisterMenuRow } from '../register/RegisterLinks';
import { QuarterlyCheckSection } from './QuarterlyCheckSection';
import { useQuarterlyChecks } from './useQuarterlyChecks';

/** `bad` marks what the law wants reported at once. */
const CHECK_STYLES: Record<AuditCheck, { icon: IconComponent; tone: Tone }> = {
  unreportedDanger: { icon: Danger, tone: 'bad' },
  missingProof: { icon: ClipboardClose, tone: 'bad' },
  overdueDefect: { icon: Timer1, tone: 'bad' },
  energyLaw: { icon: Judge, tone: 'bad' },
  unreportedCheck: { icon: SearchStatus, tone: 'bad' },
  lateSurvey: { icon: Eye, tone: 'warning' },
  missingDecree: { icon: NoteRemove, tone: 'warning' },
  missingOwner: { icon: ProfileRemove, tone: 'warning' },
  oldAppliance: { icon: FlameIcon, tone: 'warning' },
  expiredAnalyzer: { icon: Speedometer, tone: 'warning' },
};

interface AuditOverviewProps {
  selectedCheck: AuditCheck | null;
  onOpen(check: AuditCheck): void;
}

export function AuditOverview({ selectedCheck, onOpen }: AuditOverviewProps): ReactElement {
  const { t } = useTranslation('audit');
  const { formatNumber } = useFormat();
  const { showToast } = useToast();
  const session = useSession();
  const today = useToday();
  const counts = useLocalQuery(countFindings, today);
  const quarterlyChecks = useQuarterlyChecks();
  const [recordCheck, isRecording] = useBusyAction(async () => {
    await recordQuarterlyCheck(session);
    showToast(t('quarterly.recorded'));
  });
  if (!counts || !quarterlyChecks) return <Screen title={t('title')} isLoading />;

  const failedChecks = counts.filter(({ count }) => count > 0);
  const passedChecks = counts.filter(({ count }) => count === 0);
  const isCheckedToday = quarterlyChecks.records[0]?.date === today;
  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      avoidsKeyboard={false}
      footer={
        !isCheckedToday && (
          <Button
            isCompact={!quarterlyChecks.isDue}
            variant={quarterlyChecks.isDue ? 'main' : 'secondary'}
            icon={ClipboardTick}
            label={t('quarterly.record')}
            isBusy={isRecording}
            onPress={recordCheck}
          />
        )
      }
    >
      {failedChecks.length === 0 ? (
        <EmptyState icon={ShieldTick} tone="good" title={t('nothingFound')} />
      ) : (
        <SummaryGrid isStretching={false}>
          {failedChecks.map(({ check, count }) => (
            <SummaryCard
              key={check}
              {...CHECK_STYLES[check]}
              value={formatNumber(count)}
              caption={t(`checks.${check}.title`)}
              isSelected={check === selectedCheck}
              onPress={() => onOpen(check)}
            />
          ))}
        </SummaryGrid>
      )}
      {passedChecks.length > 0 && (
        <Banner
          tone="good"
          title={t('passed')}
          message={joinDetails(passedChecks.map(({ check }) => t(`checks.${check}.topic`)))}
        />
      )}
      <MenuSection>
        <RegisterMenuRow />
      </MenuSection>
      <QuarterlyCheckSection {...quarterlyChecks} />
    </Screen>
  );
}
