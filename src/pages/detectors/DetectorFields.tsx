import type { PropsWithChildren, ReactElement } from 'react';
import {
  Chip,
  ChipRow,
  FormDateField,
  FormSection,
  FormSegmentedControl,
  FormTextField,
  FullRow,
  useFieldProps,
  useFormField,
} from '../../components';
import { useFirm } from '../../hooks/useFirm';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';

const USUAL_ROOMS = ['hall', 'bedroom', 'childRoom', 'livingRoom'] as const;

export function PlacementSection({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  const { t } = useTranslation('detectors');
  const { getOptions } = useRecordLabels();
  const getProps = useFieldProps('detector');
  const roomField = useFormField<string>('room');
  // The room is printed in reports, so it is suggested in their language.
  const language = useFirm()?.language;
  const rooms = USUAL_ROOMS.map((room) => t(`rooms.${room}`, { lng: language }));
  return (
    <FormSection title={title}>
      <FullRow>
        <FormTextField {...getProps('room')} />
        <ChipRow>
          {rooms.map((room) => (
            <Chip key={room} label={room} onPress={() => roomField.onChange(room)} />
          ))}
        </ChipRow>
      </FullRow>
      <FormSegmentedControl {...getProps('type')} options={getOptions('detectorType')} />
      <FormDateField {...getProps('installedOn')} />
      {children}
    </FormSection>
  );
}

interface DeviceSectionProps {
  title: string;
  hint?: string;
  /** False if the form stands for several devices. */
  hasSerialNo?: boolean;
}

export function DeviceSection({
  title,
  hint,
  hasSerialNo = true,
}: DeviceSectionProps): ReactElement {
  const getProps = useFieldProps('detector');
  return (
    <FormSection title={title} hint={hint}>
      <FormTextField {...getProps('maker')} />
      {hasSerialNo && <FormTextField {...getProps('serialNo')} kind="code" />}
      <FormDateField {...getProps('expiresOn')} isClearable />
    </FormSection>
  );
}
