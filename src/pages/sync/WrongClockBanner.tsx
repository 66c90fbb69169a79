import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useClockOffset } from '../../hooks/useClockOffset';
import { useLanguage } from '../../hooks/useLanguage';

export function WrongClockBanner(): ReactElement | null {
  const { t } = useTranslation('sync');
  const language = useLanguage();
  const offsetMs = useClockOffset();
  if (offsetMs === 0) return null;

  const duration = moment.duration(offsetMs).locale(language).humanize();
  return (
    <Banner
      tone="warning"
      icon={Clock}
      title={t('wrongClock.title')}
      message={t('wrongClock.message', { duration })}
    />
  );
}
