import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { ChoiceField, useAction } from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { truncateText } from '../../domain/text/truncateText';
import { usePropertyRecords } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { updatePhoto } from '../../services/photos/photos';

const MAX_LABEL_LENGTH = 60;

/** Ties the photo to one of the property's open defects. Renders nothing if there is none. */
export function PhotoDefectField({
  photo,
  style,
}: {
  photo: EntityRecord<'photo'>;
  style: ViewStyle;
}): ReactElement | null {
  const session = useSession();
  const { getEntityLabel, getValueLabel } = useRecordLabels();
  const defects = (usePropertyRecords('defect', photo.propertyId) ?? []).filter(
    ({ id, closedOn }) => closedOn === null || id === photo.defectId,
  );
  const setDefectId = useAction((defectId: string | null) =>
    updatePhoto(session, photo.id, { defectId }),
  );
  if (defects.length === 0) return null;

  return (
    <View style={style}>
      <ChoiceField
        label={getEntityLabel('defect')}
        options={defects.map(({ id, text, area }) => ({
          value: id,
          label: truncateText(text, MAX_LABEL_LENGTH),
          detail: getValueLabel('defectArea', area),
        }))}
        value={photo.defectId}
        onChange={setDefectId}
        onClear={() => setDefectId(null)}
      />
    </View>
  );
}
