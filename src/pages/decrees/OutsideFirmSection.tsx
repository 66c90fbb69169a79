import { useNavigation } from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import { useState, type ReactElement } from 'react';
import { MenuRow, MenuSection, useExpandableList } from '../../components';
import { listOutsideProofs, type ListedProof } from '../../database/queries/decrees';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { OutsideFirmSheet } from './OutsideFirmSheet';
import { OutsideProofSheet } from './OutsideProofSheet';

interface OutsideFirmSectionProps {
  file: PropertyFile;
  hasDecree: boolean;
}

/** Who does the house's work, and the Formblätter on file. */
export function OutsideFirmSection({
  file,
  hasDecree,
}: OutsideFirmSectionProps): ReactElement | null {
  const { t } = useTranslation('decrees');
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const isMaster = useSession().user.role === 'master';
  const { id: propertyId, outsideFirm } = file.property;
  const proofs = useLocalQuery(listOutsideProofs, propertyId) ?? [];
  const { visibleItems, showAllButton } = useExpandableList(proofs);
  const [isEditingFirm, setIsEditingFirm] = useState(false);
  const [shownProof, setShownProof] = useState<ListedProof>();
  if (!isMaster && !outsideFirm && proofs.length === 0) return null;

  const recordProof = (): void => navigation.navigate('OutsideProofEditor', { propertyId });
  return (
    <>
      <MenuSection
        title={t('outsideFirm.title')}
        hint={outsideFirm && !hasDecree ? t('outsideFirm.needsDecree') : undefined}
        action={
          isMaster ? { label: t('proof.record'), icon: Add, onPress: recordProof } : undefined
        }
      >
        <MenuRow
          label={t('outsideFirm.label')}
          value={outsideFirm ?? t('outsideFirm.ownFirm')}
          onPress={isMaster ? () => setIsEditingFirm(true) : undefined}
        />
        {visibleItems.map((proof) => (
          <MenuRow
            key={proof.id}
            label={t('proof.recorded', { date: formatDate(proof.date) })}
            detail={joinDetails([proof.isVoided && t('voiding.done'), proof.firmName])}
            onPress={() => setShownProof(proof)}
          />
        ))}
        {showAllButton}
      </MenuSection>
      {isEditingFirm && (
        <OutsideFirmSheet property={file.property} onClose={() => setIsEditingFirm(false)} />
      )}
      {shownProof && (
        <OutsideProofSheet
          file={file}
          proof={shownProof}
          onClose={() => setShownProof(undefined)}
        />
      )}
    </>
  );
}
