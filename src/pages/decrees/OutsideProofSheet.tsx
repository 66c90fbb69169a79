import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, MenuRow, Sheet, useAction, useConfirm } from '../../components';
import type { ListedProof } from '../../database/queries/decrees';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { voidOutsideProof } from '../../services/decrees/outsideProofs';

interface OutsideProofSheetProps {
  file: PropertyFile;
  proof: ListedProof;
  onClose(): void;
}

export function OutsideProofSheet({ file, proof, onClose }: OutsideProofSheetProps): ReactElement {
  const { t } = useTranslation('decrees');
  const navigation = useNavigation();
  const session = useSession();
  const confirm = useConfirm();
  const { formatDate } = useFormat();
  const { getFieldLabel, getTaskLabel } = useRecordLabels();
  const defects = file.defects.filter(({ id }) => proof.defectIds.includes(id));
  const textsByField = {
    firmName: proof.firmName,
    date: formatDate(proof.date),
    receivedOn: formatDate(proof.receivedOn),
    workEntryIds: proof.tasks.map(getTaskLabel).join(', '),
    defectIds: defects.map(({ text }) => text).join('\n'),
    notes: proof.notes,
  };

  function openPhoto(): void {
    onClose();
    navigation.navigate('ProofPhoto', { proofId: proof.id });
  }

  const requestVoid = useAction(async () => {
    onClose();
    const isConfirmed = await confirm({
      title: t('proof.voidTitle'),
      message: t('proof.voidMessage'),
      confirmLabel: t('actions.void'),
      isDestructive: true,
    });
    if (isConfirmed) await voidOutsideProof(session, proof);
  });

  return (
    <Sheet isVisible title={t('proof.title')} onClose={onClose}>
      <View>
        {Object.entries(textsByField)
          .filter(([, text]) => text)
          .map(([field, text]) => (
            <MenuRow key={field} label={getFieldLabel('outsideProof', field)} value={text} />
          ))}
        {proof.photoUri !== null && <MenuRow label={t('proof.photo')} onPress={openPhoto} />}
      </View>
      {session.user.role === 'master' && !proof.isVoided && (
        <Button variant="plain" label={t('actions.void')} onPress={requestVoid} />
      )}
    </Sheet>
  );
}
