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

function countProperties(streets: readonly AssignedStreet[], holderId: string | null): number {
  return streets
    .flatMap(({ holders }) => holders)
    .filter(({ userId }) => holderId === null || userId === holderId)
    .reduce((sum, { propertyCount }) => sum + propertyCount, 0);
}

export function useStreetList(searchText: string, holderId: string | null): StreetList {
  const { formatPropertyCount } = useWorkloadText();
  const [selectedKeys, setSelectedKeys] = useState<string[]>([]);
  const { limit, loadMore } = usePaging([searchText, holderId]);
  const streets = useLocalQuery(listAssignedStreets);
  const matches = useMemo(
    () =>
      filterStreets(streets ?? [], searchText).filter(
        (street) => countProperties([street], holderId) > 0,
      ),
    [streets, searchText, holderId],
  );
  const selectedKeySet = new Set(selectedKeys);
  const selectedStreets = streets?.filter(({ key }) => selectedKeySet.has(key)) ?? [];

  function buildRow(street: AssignedStreet): AssignmentRow {
    const isShared = street.holders.length > 1;
    const holderNames = street.holders.map(({ name, propertyCount }) =>
      isShared ? `${name} (${propertyCount})` : name,
    );
    const facts = joinDetails([street.city, formatPropertyCount(countProperties([street], null))]);
    return { key: street.key, label: street.name, detail: `${facts}\n${holderNames.join(', ')}` };
  }

  return {
    rows: streets && matches.slice(0, limit).map(buildRow),
    selectedKeys,
    selectedPropertyCount: countProperties(selectedStreets, holderId),
    matchingKeys: matches.map(({ key }) => key),
    matchingPropertyCount: countProperties(matches, holderId),
    scope: { kind: 'streets', streetKeys: selectedKeys, holderId },
    setSelectedKeys,
    loadMore: () => loadMore(matches.length),
  };
}
