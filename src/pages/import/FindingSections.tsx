import type { ReactElement } from 'react';
import { Banner } from '../../components';
import type { ImportRemark } from '../../domain/import/customerList';
import type { ImportPreview } from '../../domain/import/importProtocol';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { PagedSection } from './PagedSection';

export function ProblemSection({
  problems,
  problemCount,
}: Pick<ImportPreview, 'problems' | 'problemCount'>): ReactElement {
  const { t } = useTranslation('import');
  return (
    <>
      <Banner tone="bad" message={t('problemAdvice')} />
      <PagedSection
        title={t('problemsTitle')}
        items={problems}
        totalCount={problemCount}
        describeItem={({ row, column, code, params }) => ({
          label: joinDetails([t('row', { row }), column]),
          detail: t(`problems.${code}`, { replace: params }),
        })}
      />
    </>
  );
}

export function RemarkSection({
  remarks,
  remarkCount,
}: Pick<ImportPreview, 'remarks' | 'remarkCount'>): ReactElement {
  const { t } = useTranslation('import');
  const { formatDate, formatNumber } = useFormat();

  function formatResult({ code, params: { result = '' } }: ImportRemark): string {
    if (typeof result === 'number') return formatNumber(result);
    return code === 'approximateDate' ? formatDate(result) : result;
  }

  return (
    <PagedSection
      title={t('remarksTitle', { number: formatNumber(remarkCount) })}
      hint={t('remarkAdvice')}
      items={remarks}
      totalCount={remarkCount}
      describeItem={(remark) => ({
        label: joinDetails([t('row', { row: remark.row }), remark.column]),
        detail: t(`remarks.${remark.code}`, {
          replace: { ...remark.params, result: formatResult(remark) },
        }),
      })}
    />
  );
}
