import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import moment from 'moment';
import { memo, type ReactElement } from 'react';
import { Banner } from '../../components';
import { useClockOffset } from '../../hooks/useClockOffset';
import { useLanguage } from '../../hooks/useLanguage';
import { useTranslation } from '../../hooks/useTranslation';

export const WrongClockBanner = memo(function WrongClockBanner(): ReactElement | null {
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
});
