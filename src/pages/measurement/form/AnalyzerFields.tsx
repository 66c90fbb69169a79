import type { ReactElement } from 'react';
import { Banner, ChoiceField } from '../../../components';
import {
  formatIdentificationNo,
  getCheckDueDate,
  isCheckExpired,
  type Analyzer,
  type AnalyzerUse,
} from '../../../domain/analyzer/analyzerRegister';
import type { AnalyzerKind } from '../../../domain/entities/analyzer';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../hooks/useTranslation';

interface AnalyzerFieldsProps {
  register: Analyzer[];
  uses: AnalyzerUse[];
  onChoose(kind: AnalyzerKind, analyzerId: string): void;
}

/** The analyzers whose numbers the certificate will carry. */
export function AnalyzerFields({ register, uses, onChoose }: AnalyzerFieldsProps): ReactElement {
  const { t } = useTranslation('analyzer');
  return (
    <>
      {uses.map(({ kind, analyzer, identificationNo }) => {
        const options = register
          .filter((candidate) => candidate.kind === kind)
          .map((candidate) => ({
            value: candidate.id,
            label: candidate.label,
            detail: formatIdentificationNo(candidate),
          }));
        const label = t(`register.kinds.${kind}`);
        if (options.length === 0) {
          return (
            !identificationNo && <Banner key={kind} message={t('register.missing', { label })} />
          );
        }
        return (
          <ChoiceField
            key={kind}
            label={label}
            hint={identificationNo}
            options={options}
            value={analyzer?.id ?? null}
            onChange={(analyzerId) => onChoose(kind, analyzerId)}
          />
        );
      })}
    </>
  );
}

export function ExpiredAnalyzerWarnings({ uses }: { uses: AnalyzerUse[] }): ReactElement {
  const { t } = useTranslation('analyzer');
  const { formatDate } = useFormat();
  const today = useToday();
  const expiredAnalyzers = uses
    .flatMap(({ analyzer }) => analyzer ?? [])
    .filter((analyzer) => isCheckExpired(analyzer, today));
  return (
    <>
      {expiredAnalyzers.map((analyzer) => (
        <Banner
          key={analyzer.id}
          tone="warning"
          message={t('register.expired', {
            label: analyzer.label,
            date: formatDate(getCheckDueDate(analyzer)),
          })}
        />
      ))}
    </>
  );
}
