import { StackActions, useNavigation } from '@react-navigation/native';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import type { ReactElement } from 'react';
import { MenuRow, MenuSection, Text, useAction, useSaveEdits } from '../../components';
import type { Matter } from '../../domain/enforcement/matter';
import { toMatterKey } from '../../domain/enforcement/steps';
import { useTranslation } from '../../hooks/useTranslation';
import { useProgressText } from '../enforcement/useMatterText';

export function DefectStageText({ matter }: { matter: Matter }): ReactElement | null {
  const progress = useProgressText(matter);
  return progress ? (
    <Text variant="detail" color="secondaryText">
      {progress}
    </Text>
  ) : null;
}

/** Leads from the defect's editor to its stages. Their letters need the edits, so it saves them. */
export function DefectStageRow({ matter }: { matter: Matter }): ReactElement {
  const { t } = useTranslation('enforcement');
  const navigation = useNavigation();
  const saveEdits = useSaveEdits();
  const progress = useProgressText(matter);
  const openMatter = useAction(async () => {
    if (!(await saveEdits())) return;
    const params = { propertyId: matter.propertyId, ...toMatterKey(matter) };
    navigation.dispatch(StackActions.popTo('Matter', params));
  });

  return (
    <MenuSection>
      <MenuRow
        icon={DocumentText}
        label={t('steps')}
        detail={progress ?? t('noSteps')}
        onPress={openMatter}
      />
    </MenuSection>
  );
}
