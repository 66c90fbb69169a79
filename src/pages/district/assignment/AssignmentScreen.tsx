import { useNavigation } from '@react-navigation/native';
import Home from 'iconsax-react-nativejs/dist/cjs/Home';
import Signpost from 'iconsax-react-nativejs/dist/cjs/Signpost';
import UserTick from 'iconsax-react-nativejs/dist/cjs/UserTick';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import {
  Button,
  EmptyState,
  GridScreen,
  OptionRow,
  SearchField,
  SegmentedControl,
  toggleValue,
} from '../../../components';
import { listAssignees } from '../../../database/queries/assignment';
import { MAX_SEARCH_LENGTH } from '../../../database/queries/propertySearch';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useTranslation } from '../../../hooks/useTranslation';
import { SelectAllHeader } from '../SelectAllHeader';
import { TransferSheet } from '../TransferSheet';
import { useWorkloadText } from '../useWorkloadText';
import { AssigneeFilter } from './AssigneeFilter';
import { usePropertyList } from './usePropertyList';
import { useStreetList } from './useStreetList';

const VIEWS = ['streets', 'properties'] as const;
type AssignmentView = (typeof VIEWS)[number];

export function AssignmentScreen(): ReactElement {
  const { t } = useTranslation(['district', 'settings', 'common']);
  const { formatPropertyCount } = useWorkloadText();
  const [view, setView] = useState<AssignmentView>('streets');
  const [assigneeId, setAssigneeId] = useState<string | null>(null);
  const [input, setInput] = useState('');
  const [isAssigning, setIsAssigning] = useState(false);
  const searchText = useDeferredValue(input);
  const streets = useStreetList(searchText, assigneeId);
  const properties = usePropertyList(view === 'properties' ? searchText : '', assigneeId);
  const assignees = useLocalQuery(listAssignees);
  const list = { streets, properties }[view];
  const selectedKeySet = new Set(list.selectedKeys);

  function changeAssignee(newAssigneeId: string | null): void {
    // The assignee decides which properties a selected street stands for.
    streets.setSelectedKeys([]);
    setAssigneeId(newAssigneeId);
  }

  function selectAllStreets(isAllSelected: boolean): void {
    const keys = new Set([...streets.selectedKeys, ...streets.matchingKeys]);
    streets.setSelectedKeys(isAllSelected ? [...keys] : []);
  }

  function startAssignment(): void {
    Keyboard.dismiss();
    setIsAssigning(true);
  }

  return (
    <>
      <GridScreen
        title={t('assignment.title')}
        subtitle={t('assignment.subtitle')}
        toolbar={
          <SearchField
            label={t('common:search')}
            value={input}
            onChange={(text) => setInput(text.slice(0, MAX_SEARCH_LENGTH))}
          />
        }
        listHeader={
          <>
            <SegmentedControl<AssignmentView>
              label={t('assignment.view')}
              options={VIEWS.map((value) => ({ value, label: t(`assignment.${value}`) }))}
              value={view}
              onChange={setView}
            />
            <AssigneeFilter
              assignees={assignees}
              assigneeId={assigneeId}
              onChange={changeAssignee}
            />
            {view === 'streets' && streets.matchingKeys.length > 0 && (
              <SelectAllHeader
                title={formatPropertyCount(streets.matchingPropertyCount)}
                isAllSelected={streets.matchingKeys.every((key) => selectedKeySet.has(key))}
                onChange={selectAllStreets}
              />
            )}
          </>
        }
        isLoading={!list.rows}
        items={list.rows}
        getKey={({ key }) => key}
        renderItem={({ key, label, getDetail }) => (
          <OptionRow
            role="checkbox"
            icon={view === 'streets' ? Signpost : Home}
            label={label}
            detail={getDetail()}
            isSelected={selectedKeySet.has(key)}
            onPress={() => list.setSelectedKeys(toggleValue(list.selectedKeys, key))}
          />
        )}
        onEndReached={list.loadMore}
        scrollResetKey={`${view}:${assigneeId}:${searchText}`}
        empty={
          <AssignmentEmptyState isFiltered={assigneeId !== null || searchText.trim() !== ''} />
        }
        footer={
          list.selectedPropertyCount > 0 && (
            <Button
              label={t('assignment.assignSelection', {
                properties: formatPropertyCount(list.selectedPropertyCount),
              })}
              icon={UserTick}
              onPress={startAssignment}
            />
          )
        }
      />
      {isAssigning && (
        <TransferSheet
          scope={list.scope}
          onTransferred={() => list.setSelectedKeys([])}
          onClose={() => setIsAssigning(false)}
        />
      )}
    </>
  );
}

function AssignmentEmptyState({ isFiltered }: { isFiltered: boolean }): ReactElement {
  const { t } = useTranslation(['district', 'settings']);
  const { navigate } = useNavigation();
  const state = isFiltered ? 'noMatch' : 'noProperties';
  return (
    <EmptyState
      icon={Signpost}
      title={t(`assignment.${state}.title`)}
      message={t(`assignment.${state}.message`)}
      action={
        isFiltered ? undefined : { label: t('settings:import'), onPress: () => navigate('Import') }
      }
    />
  );
}
