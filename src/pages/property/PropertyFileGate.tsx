import Lock from 'iconsax-react-nativejs/dist/cjs/Lock';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../../components';
import { findPropertyFile, type PropertyFile } from '../../database/queries/propertyFile';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { useVisitPresence } from './useVisitPresence';

interface PropertyFileGateProps {
  propertyId: string;
  /** The screen records no work, so opening it begins no visit. */
  isReadOnly?: boolean;
  /** Keeps the loading screen while the caller's own data loads. */
  isLoading?: boolean;
  children(file: PropertyFile): ReactElement;
}

/** Renders `children` if the user may open the property, and otherwise the reason. */
export function PropertyFileGate({
  propertyId,
  isReadOnly,
  isLoading,
  children,
}: PropertyFileGateProps): ReactElement {
  const { t } = useTranslation(['property', 'common']);
  const { role } = useSession().user;
  const file = useLocalQuery(findPropertyFile, propertyId);
  useVisitPresence(propertyId, !isReadOnly);

  if (file === undefined || isLoading) return <Screen title="" isLoading />;
  if (file) return children(file);
  if (role === 'master') return <DeletedRecordScreen />;
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon={Lock}
        title={t('common:errors.notAssigned')}
        message={t('notAssignedMessage')}
      />
    </Screen>
  );
}

export function DeletedRecordScreen(): ReactElement {
  const { t } = useTranslation(['property', 'common']);
  return (
    <Screen title={t('common:deleted')}>
      <EmptyState
        icon={Trash}
        title={t('deletedRecord.title')}
        message={t('deletedRecord.message')}
      />
    </Screen>
  );
}
