import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import Camera from 'iconsax-react-nativejs/dist/cjs/Camera';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import type { ReactElement, RefObject } from 'react';
import { Button, useAction } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { RecordMenu } from '../property/RecordMenu';

// Photos and the notice need the saved defect, so both actions submit the surrounding form.

interface SubmittingActionProps {
  /** True while this action submits the form. */
  isSubmittingRef: RefObject<boolean>;
}

export function SaveAndAddPhotosButton({ isSubmittingRef }: SubmittingActionProps): ReactElement {
  const { t } = useTranslation('defects');
  const submitForm = useTrackedSubmit(isSubmittingRef);
  return (
    <Button variant="secondary" icon={Camera} label={t('saveAndAddPhotos')} onPress={submitForm} />
  );
}

export function DefectMenu({
  defectId,
  name,
  isSubmittingRef,
}: SubmittingActionProps & { defectId: string; name: string }): ReactElement {
  const { t } = useTranslation('defects');
  const navigation = useNavigation();
  const submitForm = useTrackedSubmit(isSubmittingRef);
  return (
    <RecordMenu
      entity="defect"
      recordId={defectId}
      name={name}
      actions={[{ icon: DocumentText, label: t('notice'), onPress: submitForm }]}
      onDeleted={navigation.goBack}
    />
  );
}

function useTrackedSubmit(isSubmittingRef: RefObject<boolean>): () => Promise<void> {
  const { submitForm } = useFormikContext();
  return useAction(async () => {
    isSubmittingRef.current = true;
    await submitForm();
    isSubmittingRef.current = false;
  });
}
