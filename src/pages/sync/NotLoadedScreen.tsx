import Timer1 from 'iconsax-react-nativejs/dist/cjs/Timer1';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { SyncBanner } from './SyncBanner';

/** Takes the place of a screen whose records the first sync has not brought yet. */
export function NotLoadedScreen(): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <Screen title={t('backfill.screenTitle')} avoidsKeyboard={false}>
      <SyncBanner />
      <EmptyState
        icon={Timer1}
        title={t('backfill.unavailableTitle')}
        message={t('backfill.unavailableMessage')}
      />
    </Screen>
  );
}
