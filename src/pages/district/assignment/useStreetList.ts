import { useMemo, useState } from 'react';
import { usePaging } from '../../../components';
import { listAssignedStreets, type AssignedStreet } from '../../../database/queries/assignment';
import { filterStreets } from '../../../domain/addresses/streetSearch';
import { joinDetails } from '../../../domain/text/joinDetails';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useWorkloadText } from '../useWorkloadText';
import type { AssignmentList, AssignmentRow } from './assignmentList';

interface StreetList extends AssignmentList {
  /** Of all matching streets, also those beyond the loaded rows. */
  matchingKeys: string[];
  matchingPropertyCount: number;
}

function countProperties(streets: readonly AssignedStreet[], assigneeId: string | null): number {
  return streets
    .flatMap(({ assignees }) => assignees)
    .filter(({ userId }) => assigneeId === null || userId === assigneeId)
    .reduce((sum, { propertyCount }) => sum + propertyCount, 0);
}

export function useStreetList(searchText: string, assigneeId: string | null): StreetList {
  const { formatPropertyCount } = useWorkloadText();
  const [selectedKeys, setSelectedKeys] = useState<string[]>([]);
  const { limit, loadMore } = usePaging([searchText, assigneeId]);
  const streets = useLocalQuery(listAssignedStreets);
  const matches = useMemo(
    () =>
      filterStreets(streets ?? [], searchText).filter(
        (street) => countProperties([street], assigneeId) > 0,
      ),
    [streets, searchText, assigneeId],
  );
  const selectedKeySet = new Set(selectedKeys);
  const selectedStreets = streets?.filter(({ key }) => selectedKeySet.has(key)) ?? [];

  const rows = useMemo(() => {
    function describeStreet(street: AssignedStreet): string {
      const isShared = street.assignees.length > 1;
      const assigneeNames = street.assignees.map(({ name, propertyCount }) =>
        isShared ? `${name} (${propertyCount})` : name,
      );
      const facts = joinDetails([
        street.city,
        formatPropertyCount(countProperties([street], null)),
      ]);
      return `${facts}\n${assigneeNames.join(', ')}`;
    }
    return matches.slice(0, limit).map((street): AssignmentRow => ({
      key: street.key,
      label: street.name,
      getDetail: () => describeStreet(street),
    }));
  }, [matches, limit, formatPropertyCount]);

  return {
    rows: streets && rows,
    selectedKeys,
    selectedPropertyCount: countProperties(selectedStreets, assigneeId),
    matchingKeys: matches.map(({ key }) => key),
    matchingPropertyCount: countProperties(matches, assigneeId),
    scope: { kind: 'streets', streetKeys: selectedKeys, assigneeId },
    setSelectedKeys,
    loadMore: () => loadMore(matches.length),
  };
}
