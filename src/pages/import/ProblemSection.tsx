import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, MenuRow, MenuSection } from '../../components';
import type { ImportPreview } from '../../domain/import/importProtocol';
import { joinDetails } from '../../domain/text/joinDetails';

export function ProblemSection({
  problems,
  problemCount,
}: Pick<ImportPreview, 'problems' | 'problemCount'>): ReactElement {
  const { t } = useTranslation('import');
  const hiddenCount = problemCount - problems.length;
  return (
    <>
      <Banner tone="bad" message={t('problemAdvice')} />
      <MenuSection
        title={t('problemsTitle')}
        hint={hiddenCount > 0 ? t('moreProblems', { count: hiddenCount }) : undefined}
      >
        {problems.map(({ row, column, code, params }, index) => (
          <MenuRow
            key={index}
            label={joinDetails([t('row', { row }), column])}
            detail={t(`problems.${code}`, { replace: params })}
          />
        ))}
      </MenuSection>
    </>
  );
}
