import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import { useAction, useActionSheet, type Action } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { groupOpenDefectsByFlat } from '../../services/defects/defectNotices';
import { useCreateReport } from '../documents/useCreateReport';

/** Opens the notice of a property's open defects. Each flat has a letter of its own. */
export function useDefectNoticeAction(propertyId: string): Action {
  const { t } = useTranslation('defects');
  const { store } = useSession();
  const chooseAction = useActionSheet();
  const [createReport] = useCreateReport();

  const openNotice = useAction(async () => {
    const groups = await groupOpenDefectsByFlat(store.db, propertyId);
    const actions = groups.map(({ unit, defectIds }) => ({
      icon: DocumentText,
      label: unit?.label ?? t('wholeHouse'),
      onPress: () => createReport({ type: 'defectNotice', propertyId, defectIds }),
    }));
    if (actions.length > 1) await chooseAction({ title: t('notice'), actions });
    else await actions[0]?.onPress();
  });

  return { icon: DocumentText, label: t('notice'), onPress: openNotice };
}
