import { useNavigation } from '@react-navigation/native';
import Flag from 'iconsax-react-nativejs/dist/cjs/Flag';
import type { ReactElement } from 'react';
import { Button, ButtonRow, useAction } from '../../components';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import { isEntityName, type EntityRecord } from '../../domain/entities/registry';
import { useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { applyFlaggedEdit, markFlagReviewed } from '../../services/sync/syncActions';
import { FieldComparison } from '../changes/FieldComparison';
import { ChangeCard } from './ChangeCard';

export function ReviewFlagCard({
  flag,
}: {
  flag: EntityRecord<'reviewFlag'>;
}): ReactElement | null {
  const { t } = useTranslation(['sync', 'common']);
  const navigation = useNavigation();
  const session = useSession();
  const { propertyId, createdAt, enteredValues } = flag;
  const entity = isEntityName(flag.entity) ? flag.entity : 'property';
  const property = useRecord('property', propertyId);
  const author = useRecord('user', flag.userId);
  const editedRecord = useRecord(entity, flag.reason === 'refusedEdit' ? flag.recordId : undefined);

  const markReviewed = useAction(() => markFlagReviewed(session, flag.id));
  const applyEdit = useAction(() => applyFlaggedEdit(session, flag));

  function openRecord(): void {
    if (entity === 'appointment')
      navigation.navigate('AppointmentEditor', { appointmentId: flag.recordId });
    else navigation.navigate('Property', { propertyId });
  }

  // Until then, a button that closes the flag would stand where Apply appears.
  if (property === undefined || author === undefined || editedRecord === undefined) return null;
  const name = author?.name ?? '';

  return (
    <ChangeCard
      subject={{
        entity,
        address: property ? formatStreetLine(property) : null,
        createdAt,
      }}
      message={t(`reviewReasons.${flag.reason}`, { name })}
      icon={Flag}
      tone="warning"
    >
      {enteredValues && (
        <FieldComparison
          entity={entity}
          left={{ label: name, values: enteredValues }}
          right={editedRecord ? { label: t('storedValue'), values: editedRecord } : undefined}
        />
      )}
      <ButtonRow>
        {editedRecord && <Button isCompact label={t('applyEdit')} onPress={applyEdit} />}
        <Button
          isCompact
          variant={editedRecord ? 'secondary' : 'main'}
          label={t(editedRecord ? 'common:discard' : 'markReviewed')}
          onPress={markReviewed}
        />
        <Button isCompact variant="secondary" label={t('common:open')} onPress={openRecord} />
      </ButtonRow>
    </ChangeCard>
  );
}
