import { useNavigation } from '@react-navigation/native';
import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import type { Action } from '../../components';
import type { EntityName } from '../../domain/entities/registry';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';

/** The action that opens a record's history, or none for an employee. */
export function useHistoryActions(entity: EntityName, recordId: string): Action[] {
  const { t } = useTranslation('office');
  const { user } = useSession();
  const { navigate } = useNavigation();
  if (user.role !== 'master') return [];
  const openHistory = (): void => navigate('RecordHistory', { entity, recordId });
  return [{ icon: Clock, label: t('history.title'), onPress: openHistory }];
}
