import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../../components';
import { listHolders } from '../../../database/queries/assignment';
import { useLocalQuery } from '../../../hooks/useLocalQuery';

interface HolderFilterProps {
  /** Null for everyone. */
  holderId: string | null;
  onChange(holderId: string | null): void;
}

export function HolderFilter({ holderId, onChange }: HolderFilterProps): ReactElement {
  const { t } = useTranslation(['district', 'common']);
  const holders = useLocalQuery(listHolders)?.filter(
    ({ id, active, propertyCount }) => active || propertyCount > 0 || id === holderId,
  );
  return (
    <View role="group" aria-label={t('assignment.holder')}>
      <ChipRow isScrollable>
        <Chip
          label={t('common:all')}
          isSelected={holderId === null}
          onPress={() => onChange(null)}
        />
        {holders?.map(({ id, name, propertyCount }) => (
          <Chip
            key={id}
            label={name}
            count={propertyCount}
            isSelected={id === holderId}
            onPress={() => onChange(id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
