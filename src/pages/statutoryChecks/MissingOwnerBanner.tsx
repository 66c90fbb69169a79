import { useNavigation } from '@react-navigation/native';
import UserAdd from 'iconsax-react-nativejs/dist/cjs/UserAdd';
import UserTick from 'iconsax-react-nativejs/dist/cjs/UserTick';
import type { ReactElement } from 'react';
import { Banner, useActionSheet } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { isBlockOfFlats } from '../../domain/visits/visitHistory';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { updateContact } from '../../services/contacts/contacts';

/** Asks who owns the house. Its operator often does. */
export function MissingOwnerBanner({ file }: { file: PropertyFile }): ReactElement {
  const { t } = useTranslation('statutoryChecks', { keyPrefix: 'owner' });
  const navigation = useNavigation();
  const session = useSession();
  const chooseAction = useActionSheet();
  const operators = file.contacts.filter(
    ({ role, unitId }) => role === 'operator' && (!unitId || !isBlockOfFlats(file.units)),
  );
  const addOwner = (): void =>
    navigation.navigate('NewContact', { propertyId: file.property.id, role: 'owner' });

  function askForOwner(): unknown {
    if (operators.length === 0) return addOwner();
    return chooseAction({
      title: t('question'),
      actions: [
        ...operators.map(({ id, name }) => ({
          icon: UserTick,
          label: name,
          onPress: () => updateContact(session, id, { role: 'owner' }),
        })),
        { icon: UserAdd, label: t('other'), onPress: addOwner },
      ],
    });
  }

  return (
    <Banner
      tone="warning"
      title={t('missing')}
      message={t('missingMessage')}
      action={{ label: t('enter'), onPress: askForOwner }}
    />
  );
}
