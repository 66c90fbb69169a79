import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'iconsax-react-nativejs/dist/cjs/ArrowRight';
import TaskSquare from 'iconsax-react-nativejs/dist/cjs/TaskSquare';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CheckRow, GridScreen, IconButton, MenuSection, useToast } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import type { FlatWork } from '../../database/queries/visits';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { saveFlatMarks } from '../../services/visits/visitActions';
import { useInstallationText } from '../installations/useInstallationText';
import { PropertyFileGate } from '../property/PropertyFileGate';
import { useFlatWork } from './useFlatWork';

export function FlatsScreen(): ReactElement {
  const { propertyId } = useRouteParams<'Flats'>();
  return (
    <PropertyFileGate propertyId={propertyId}>
      {(file) => <FlatChecklist file={file} />}
    </PropertyFileGate>
  );
}

function FlatChecklist({ file }: { file: PropertyFile }): ReactElement {
  const { t } = useTranslation('visits');
  const navigation = useNavigation();
  const params = useRouteParams<'Flats'>();
  const session = useSession();
  const { showError } = useToast();
  const { formatDate } = useFormat();
  const { getName } = useInstallationText();
  const flatWork = useFlatWork(params.appointmentId);
  const isComplete = flatWork?.flats.every(({ isPlanned, isDone }) => isDone || !isPlanned);

  // Not `useAction`, which would ignore a tick made while the previous one is being saved.
  function saveMarks(unitIds: string[], isDone: boolean): void {
    saveFlatMarks(session, params.appointmentId, unitIds, isDone).catch(showError);
  }

  function describeFlat({ unit, isPlanned, doneOn }: FlatWork): string {
    if (!isPlanned)
      return doneOn ? t('flats.doneEarlier', { date: formatDate(doneOn) }) : t('flats.notPlanned');
    return joinDetails([
      unit.floor,
      ...file.contacts.filter(({ unitId }) => unitId === unit.id).map(({ name }) => name),
      ...file.installations.filter(({ unitId }) => unitId === unit.id).map(getName),
    ]);
  }

  return (
    <GridScreen
      title={t('flats.title')}
      subtitle={flatWork?.progressText}
      actions={
        <IconButton
          icon={TaskSquare}
          label={t('flats.markAll')}
          onPress={() =>
            saveMarks(
              file.units.map(({ id }) => id),
              true,
            )
          }
        />
      }
      items={flatWork?.flats}
      getKey={({ unit }) => unit.id}
      renderItem={(flat) => (
        <MenuSection>
          <CheckRow
            label={flat.unit.label}
            detail={describeFlat(flat)}
            value={flat.isDone}
            isDisabled={!flat.isPlanned}
            onChange={(isDone) => saveMarks([flat.unit.id], isDone)}
          />
        </MenuSection>
      )}
      footer={
        <Button
          label={t('visit.title')}
          icon={ArrowRight}
          onPress={() =>
            navigation.navigate(
              'Visit',
              { ...params, outcome: isComplete ? 'done' : 'partial' },
              { pop: true },
            )
          }
        />
      }
    />
  );
}
