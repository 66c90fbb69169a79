import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import type { ReactElement } from 'react';
import {
  Button,
  FormChoiceField,
  FormSection,
  FormTextField,
  useFieldProps,
  useFormField,
} from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import type { ProofDefect } from '../../services/decrees/outsideProofs';
import { useInstallationText } from '../installations/useInstallationText';

const NEW_DEFECT: ProofDefect = {
  text: '',
  area: 'other',
  severity: 'minor',
  installationId: null,
};

export function ProofDefectFields({ file }: { file: PropertyFile }): ReactElement {
  const { t } = useTranslation('decrees');
  const { value: defects, onChange } = useFormField<ProofDefect[]>('defects');
  return (
    <>
      {defects.map((_, index) => (
        <DefectSection
          key={index}
          file={file}
          index={index}
          onRemove={() => onChange(defects.filter((_defect, position) => position !== index))}
        />
      ))}
      <Button
        isCompact
        variant="secondary"
        icon={Add}
        label={t('proof.addDefect')}
        onPress={() => onChange([...defects, NEW_DEFECT])}
      />
    </>
  );
}

interface DefectSectionProps {
  file: PropertyFile;
  index: number;
  onRemove(): void;
}

function DefectSection({ file, index, onRemove }: DefectSectionProps): ReactElement {
  const { t } = useTranslation(['decrees', 'common']);
  const { getOptions } = useRecordLabels();
  const { getName } = useInstallationText();
  const getProps = useFieldProps('defect', `defects.${index}.`);
  return (
    <FormSection
      title={t('proof.defect', { number: index + 1 })}
      hint={t('proof.defectsHint')}
      action={{ label: t('common:remove'), onPress: onRemove }}
    >
      <FormTextField {...getProps('text')} isMultiline />
      <FormChoiceField {...getProps('severity')} options={getOptions('defectSeverity')} />
      <FormChoiceField {...getProps('area')} options={getOptions('defectArea')} />
      <FormChoiceField
        {...getProps('installationId')}
        isClearable
        options={file.installations.map((installation) => ({
          value: installation.id,
          label: getName(installation),
          detail: file.units.find(({ id }) => id === installation.unitId)?.label,
        }))}
      />
    </FormSection>
  );
}
