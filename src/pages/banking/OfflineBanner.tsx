import CloudCross from 'iconsax-react-nativejs/dist/cjs/CloudCross';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useTranslation } from '../../hooks/useTranslation';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  return isOnline ? null : (
    <Banner tone="warning" icon={CloudCross} message={t('needsConnection')} />
  );
}
