import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components';
import { useCreateReport } from '../documents/useCreateReport';

export function useDefectNoticeAction(propertyId: string): Action {
  const { t } = useTranslation('defects');
  const [createReport] = useCreateReport();
  return {
    icon: DocumentText,
    label: t('notice'),
    onPress: () => createReport({ type: 'defectNotice', propertyId }),
  };
}
