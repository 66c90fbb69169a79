import WalletMoney from 'iconsax-react-nativejs/dist/cjs/WalletMoney';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';

export function NoCashState(): ReactElement {
  const { t } = useTranslation('payments');
  return (
    <EmptyState icon={WalletMoney} title={t('cash.emptyTitle')} message={t('cash.emptyMessage')} />
  );
}
