import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../components';
import { listActiveUsers } from '../../database/queries/users';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';

interface EmployeeSelectorProps {
  /** Null for everyone. */
  userId: string | null;
  onChange(userId: string | null): void;
}

export const EmployeeSelector = memo(function EmployeeSelector({
  userId,
  onChange,
}: EmployeeSelectorProps): ReactElement | null {
  const { t } = useTranslation('calendar');
  const { user } = useSession();
  const colleagues = useLocalQuery(listActiveUsers)?.filter(({ id }) => id !== user.id) ?? [];
  const options = [
    { id: user.id, name: t('ownAppointments') },
    { id: null, name: t('everyone') },
    ...colleagues,
  ];

  return (
    <View role="group" aria-label={t('employee')}>
      <ChipRow isScrollable>
        {options.map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={id === userId} onPress={() => onChange(id)} />
        ))}
      </ChipRow>
    </View>
  );
});
