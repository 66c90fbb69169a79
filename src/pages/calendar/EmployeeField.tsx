import Profile from 'iconsax-react-nativejs/dist/cjs/Profile';
import type { ReactElement } from 'react';
import { ChoiceField } from '../../components';
import { listActiveUsers } from '../../database/queries/users';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useTranslation } from '../../hooks/useTranslation';

interface EmployeeFieldProps {
  value: string;
  onChange(userId: string): void;
}

export function EmployeeField({ value, onChange }: EmployeeFieldProps): ReactElement {
  const { t } = useTranslation('calendar');
  const users = useLocalQuery(listActiveUsers) ?? [];
  return (
    <ChoiceField
      label={t('employee')}
      icon={Profile}
      options={users.map(({ id, name }) => ({ value: id, label: name }))}
      value={value}
      onChange={onChange}
    />
  );
}
