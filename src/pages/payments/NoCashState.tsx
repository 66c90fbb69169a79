import WalletMoney from 'iconsax-react-nativejs/dist/cjs/WalletMoney';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';

export function NoCashState(): ReactElement {
  const { t } = useTranslation('payments');
  return (
    <EmptyState icon={WalletMoney} title={t('cash.emptyTitle')} message={t('cash.emptyMessage')} />
  );
}
