import Flag from 'iconsax-react-nativejs/dist/cjs/Flag';
import TaskSquare from 'iconsax-react-nativejs/dist/cjs/TaskSquare';
import User from 'iconsax-react-nativejs/dist/cjs/User';
import { memo, type ReactElement } from 'react';
import {
  Button,
  ChoiceField,
  DateField,
  FormGrid,
  FullRow,
  MultiChoiceField,
  Sheet,
  SwitchField,
} from '../../components';
import { listActiveUsers } from '../../database/queries/users';
import {
  countActiveFilters,
  DEFAULT_WORK_FILTER,
  DUE_SOON_DAYS,
  WORK_STATUSES,
} from '../../domain/openWork/openWork';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { StreetField } from './StreetField';
import type { WorkFilterProps } from './useWorkFilter';

interface FilterSheetProps extends WorkFilterProps {
  isVisible: boolean;
  resultCount: number;
  onClose(): void;
}

export function FilterSheet({
  isVisible,
  resultCount,
  onClose,
  ...filterProps
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation('openWork');
  return (
    <Sheet
      isVisible={isVisible}
      title={t('filter.title')}
      onClose={onClose}
      footer={
        <>
          {countActiveFilters(filterProps.filter) > 0 && (
            <Button
              isCompact
              variant="plain"
              label={t('filter.reset')}
              onPress={() => filterProps.onChange(DEFAULT_WORK_FILTER)}
            />
          )}
          <Button label={t('filter.show', { count: resultCount })} onPress={onClose} />
        </>
      }
    >
      <FilterFields {...filterProps} />
    </Sheet>
  );
}

const FilterFields = memo(function FilterFields({
  filter,
  onChange,
}: WorkFilterProps): ReactElement {
  const { t } = useTranslation(['openWork', 'common']);
  const { getOptions } = useRecordLabels();
  const { role } = useSession().user;
  const users = useLocalQuery(listActiveUsers) ?? [];
  const { fromDate, toDate } = filter;

  return (
    <FormGrid>
      <FullRow>
        <SwitchField
          label={t('filter.overdueOnly')}
          value={filter.isOverdueOnly}
          onChange={(isOverdueOnly) => onChange({ isOverdueOnly })}
        />
      </FullRow>
      {role === 'master' && (
        <ChoiceField
          icon={User}
          label={t('filter.employee')}
          placeholder={t('common:all')}
          options={users.map(({ id, name }) => ({ value: id, label: name }))}
          value={filter.userId}
          onChange={(userId) => onChange({ userId })}
          onClear={() => onChange({ userId: null })}
        />
      )}
      <StreetField
        label={t('filter.street')}
        placeholder={t('common:all')}
        value={filter.street}
        onChange={(street) => onChange({ street })}
        onClear={() => onChange({ street: null })}
      />
      <ChoiceField
        icon={Flag}
        label={t('filter.status')}
        options={WORK_STATUSES.map((value) => ({
          value,
          label: t(`statuses.${value}`),
          detail: t(`statusDetails.${value}`, { days: DUE_SOON_DAYS }),
        }))}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
      <MultiChoiceField
        icon={TaskSquare}
        label={t('filter.taskType')}
        placeholder={t('common:all')}
        options={getOptions('task')}
        value={filter.tasks}
        onChange={(tasks) => onChange({ tasks })}
        onClear={() => onChange({ tasks: [] })}
      />
      <FullRow>
        <FormGrid>
          <DateField
            label={t('filter.from')}
            placeholder={t('filter.anyDate')}
            value={fromDate}
            onChange={(date) =>
              onChange({ fromDate: date, toDate: toDate && toDate < date ? date : toDate })
            }
            onClear={() => onChange({ fromDate: null })}
          />
          <DateField
            label={t('filter.to')}
            placeholder={t('filter.anyDate')}
            value={toDate}
            onChange={(date) =>
              onChange({ toDate: date, fromDate: fromDate && fromDate > date ? date : fromDate })
            }
            onClear={() => onChange({ toDate: null })}
          />
        </FormGrid>
      </FullRow>
    </FormGrid>
  );
});
