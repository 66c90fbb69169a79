import { useMemo, useState } from 'react';
import { usePaging } from '../../../components';
import {
  listAssignedProperties,
  type AssignedProperty,
} from '../../../database/queries/assignment';
import { getUserNames } from '../../../database/queries/users';
import { formatStreetLine } from '../../../domain/addresses/addressFormat';
import { joinDetails } from '../../../domain/text/joinDetails';
import { useLocalQuery, useRetainedLocalQuery } from '../../../hooks/useLocalQuery';
import { useTranslation } from '../../../hooks/useTranslation';
import type { AssignmentList, AssignmentRow } from './assignmentList';

export function usePropertyList(searchText: string, assigneeId: string | null): AssignmentList {
  const { t } = useTranslation('contacts');
  const [selectedKeys, setSelectedKeys] = useState<string[]>([]);
  const { limit, loadMore } = usePaging([searchText, assigneeId]);
  const properties = useRetainedLocalQuery(listAssignedProperties, searchText, assigneeId, limit);
  const userNames = useLocalQuery(getUserNames);

  const rows = useMemo(() => {
    function describeProperty({ city, customerNo, assignedUserId }: AssignedProperty): string {
      const facts = joinDetails([city, customerNo && t('customerNo', { customerNo })]);
      return `${facts}\n${userNames?.[assignedUserId] ?? ''}`;
    }
    return properties?.map((property): AssignmentRow => ({
      key: property.id,
      label: formatStreetLine(property),
      getDetail: () => describeProperty(property),
    }));
  }, [properties, userNames, t]);

  return {
    rows,
    selectedKeys,
    selectedPropertyCount: selectedKeys.length,
    scope: { kind: 'properties', propertyIds: selectedKeys },
    setSelectedKeys,
    loadMore: () => loadMore(properties?.length),
  };
}
