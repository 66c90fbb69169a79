import type { ReactElement } from 'react';
import { FocusedQueries, GridScreen } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { FirmDetailsPrompt } from '../firm/FirmDetailsPrompt';
import { MONTH_END_STEPS } from './steps';

export function MonthEndScreen(): ReactElement {
  const { t } = useTranslation('monthEnd');
  return (
    <FocusedQueries>
      <GridScreen
        title={t('title')}
        subtitle={t('subtitle')}
        avoidsKeyboard={false}
        listHeader={<FirmDetailsPrompt />}
        items={Object.entries(MONTH_END_STEPS)}
        getKey={([name]) => name}
        renderItem={([, Step]) => <Step />}
      />
    </FocusedQueries>
  );
}
