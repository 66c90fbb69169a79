import { useNavigation } from '@react-navigation/native';
import Book from 'iconsax-react-nativejs/dist/cjs/Book';
import SecurityUser from 'iconsax-react-nativejs/dist/cjs/SecurityUser';
import type { ReactElement } from 'react';
import { MenuRow, MenuSection, type Action } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';

export function RegisterMenuRow(): ReactElement {
  const { t } = useTranslation('register');
  const { navigate } = useNavigation();
  return <MenuRow icon={Book} label={t('title')} onPress={() => navigate('Register')} />;
}

/** Renders nothing for an employee. */
export function HouseRegisterLink({ propertyId }: { propertyId: string }): ReactElement | null {
  const { t } = useTranslation('register');
  const { navigate } = useNavigation();
  if (useSession().user.role !== 'master') return null;
  return (
    <MenuSection>
      <MenuRow
        label={t('title')}
        detail={t('house.menuDetail')}
        onPress={() => navigate('HouseRegister', { propertyId })}
      />
    </MenuSection>
  );
}

/** The action that opens a stored contact's export, or none for an employee. */
export function usePersonExportActions(contactId: string | undefined): Action[] {
  const { t } = useTranslation('register');
  const { navigate } = useNavigation();
  if (useSession().user.role !== 'master' || !contactId) return [];
  const openExport = (): void => navigate('PersonExport', { contactId });
  return [{ icon: SecurityUser, label: t('person.title'), onPress: openExport }];
}
