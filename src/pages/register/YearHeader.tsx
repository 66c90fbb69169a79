import Lock from 'iconsax-react-nativejs/dist/cjs/Lock';
import type { ReactElement } from 'react';
import { Banner, MenuSection, Stack, Stepper } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';
import type { YearChoice } from './useYearChoice';

/** Selects the year, and says whether it is closed. */
export function YearHeader({ choice }: { choice: YearChoice }): ReactElement {
  const { t } = useTranslation('register');
  return (
    <Stack>
      <MenuSection>
        <Stepper
          label={t('year')}
          value={choice.year}
          min={choice.firstYear}
          max={choice.thisYear}
          formatValue={String}
          onChange={choice.setYear}
        />
      </MenuSection>
      <StatusBanner choice={choice} />
    </Stack>
  );
}

function StatusBanner({ choice }: { choice: YearChoice }): ReactElement {
  const { t } = useTranslation('register', { keyPrefix: 'status' });
  const { formatDate } = useFormat();
  const { year, thisYear, closing } = choice;
  if (closing) {
    const title = t('closed', { date: formatDate(closing.date), name: closing.userName });
    return <Banner tone="good" icon={Lock} title={title} message={t('closedMessage')} />;
  }
  if (year === thisYear) return <Banner message={t('running')} />;
  return <Banner tone="warning" title={t('open')} message={t('openMessage')} />;
}
