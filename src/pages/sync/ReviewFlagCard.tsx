import { useNavigation } from '@react-navigation/native';
import Flag from 'iconsax-react-nativejs/dist/cjs/Flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, useAction } from '../../components';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import { isEntityName, type EntityRecord } from '../../domain/entities/registry';
import { useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';
import { markFlagReviewed } from '../../services/sync/syncActions';
import { ChangeCard } from './ChangeCard';

export function ReviewFlagCard({ flag }: { flag: EntityRecord<'reviewFlag'> }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const navigation = useNavigation();
  const session = useSession();
  const { propertyId, entity, createdAt } = flag;
  const property = useRecord('property', propertyId);
  const author = useRecord('user', flag.userId);

  const markReviewed = useAction(() => markFlagReviewed(session, flag.id));

  return (
    <ChangeCard
      subject={{
        entity: isEntityName(entity) ? entity : 'property',
        address: property ? formatStreetLine(property) : null,
        createdAt,
      }}
      message={t(`reviewReasons.${flag.reason}`, { name: author?.name ?? '' })}
      icon={Flag}
      tone="warning"
    >
      <ButtonRow>
        <Button isCompact label={t('markReviewed')} onPress={markReviewed} />
        <Button
          isCompact
          variant="secondary"
          label={t('common:open')}
          onPress={() => navigation.navigate('Property', { propertyId })}
        />
      </ButtonRow>
    </ChangeCard>
  );
}
