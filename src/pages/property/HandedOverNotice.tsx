import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { hasDeferredRemovals } from '../../database/sync/deferredRemovals';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useTranslation } from '../../hooks/useTranslation';

/** Says that the user has lost the property or its appointment during their visit. */
export function HandedOverNotice({ propertyId }: { propertyId: string }): ReactElement | null {
  const { t } = useTranslation('sync');
  const isHandedOver = useLocalQuery(hasDeferredRemovals, propertyId);
  return isHandedOver ? <Banner tone="warning" message={t('handedOverDuringVisit')} /> : null;
}
