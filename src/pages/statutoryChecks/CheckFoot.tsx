import { StackActions, useNavigation } from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import Flash from 'iconsax-react-nativejs/dist/cjs/Flash';
import Stickynote from 'iconsax-react-nativejs/dist/cjs/Stickynote';
import { useState, type ReactElement } from 'react';
import {
  FormDateField,
  FormSection,
  FormTextField,
  MenuRow,
  MenuSection,
  useFieldProps,
  useFormField,
  useFormValues,
} from '../../components';
import { ENERGY_LAW_ITEMS } from '../../domain/entities/energyLawCheck';
import { statutoryCheck } from '../../domain/entities/statutoryCheck';
import {
  listEnergyLawResults,
  type CheckedHouse,
} from '../../domain/statutoryChecks/checkFindings';
import { useTranslation } from '../../hooks/useTranslation';
import { DefectList } from '../defects/DefectList';
import type { CheckValues } from './checkForm';
import { ValueSheet } from './ValueSheet';

/** What a check records about the house as a whole. */
export function CheckFoot({ house }: { house: CheckedHouse }): ReactElement {
  const { t } = useTranslation(['statutoryChecks', 'energyLaw']);
  const navigation = useNavigation();
  const getFieldProps = useFieldProps('statutoryCheck');
  const { propertyId, date } = useFormValues<CheckValues>();
  const notes = useFormField<string | null>('notes');
  const [isEditingNotes, setIsEditingNotes] = useState(false);

  return (
    <>
      <MenuSection>
        <MenuRow
          icon={Flash}
          label={getFieldProps('energyLawResults').label}
          value={t('energyLaw:progress', {
            done: listEnergyLawResults(house, date).length,
            total: ENERGY_LAW_ITEMS.length,
          })}
          onPress={() =>
            navigation.dispatch(StackActions.push('Property', { propertyId, tab: 'energyLaw' }))
          }
        />
        <MenuRow
          icon={Stickynote}
          label={t('editor.notes')}
          detail={notes.value}
          onPress={() => setIsEditingNotes(true)}
        />
        <MenuRow
          icon={Add}
          label={t('editor.addFireplace')}
          onPress={() =>
            navigation.navigate('InstallationEditor', { propertyId, kind: 'fireplace' })
          }
        />
      </MenuSection>
      <DefectList propertyId={propertyId} />
      <FormSection>
        <FormDateField {...getFieldProps('date')} />
      </FormSection>
      {isEditingNotes && (
        <ValueSheet
          title={t('editor.notes')}
          schema={statutoryCheck.fields.notes.schema}
          initialValue={notes.value}
          onSubmit={notes.onChange}
          onClose={() => setIsEditingNotes(false)}
        >
          <FormTextField name="value" label={getFieldProps('notes').label} isMultiline autoFocus />
        </ValueSheet>
      )}
    </>
  );
}
