import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  CheckIcon,
  Chip,
  ChipGrid,
  Section,
  Sheet,
  Text,
  toggleValue,
} from '../../components';
import { groupByUnit, type ListedDetector } from '../../domain/detectors/inspection';
import type { EntityRecord } from '../../domain/entities/registry';
import { useTranslation } from '../../hooks/useTranslation';
import { useLogAllFine } from './useLogAllFine';

interface AllFineSheetProps {
  isVisible: boolean;
  targets: readonly ListedDetector[];
  units: readonly EntityRecord<'unit'>[];
  onClose(): void;
}

/** Logs a whole block as fine, except the flats that the sweep could not enter. */
export function AllFineSheet({
  isVisible,
  targets,
  units,
  onClose,
}: AllFineSheetProps): ReactElement {
  const { t } = useTranslation(['detectors', 'common']);
  const [skippedKeys, setSkippedKeys] = useState<string[]>([]);
  const [logAllFine, isLogging] = useLogAllFine(() => {
    onClose();
    setSkippedKeys([]);
  });
  const groups = groupByUnit(targets, units);
  const groupKeys = groups.map(({ key }) => key);
  const selectedGroups = groups.filter(({ key }) => !skippedKeys.includes(key));
  const selectedDetectors = selectedGroups.flatMap(({ detectors }) => detectors);
  const isEverySelected = selectedGroups.length === groups.length;

  return (
    <Sheet
      isVisible={isVisible}
      title={t('allFine.action')}
      onClose={onClose}
      footer={
        <Button
          icon={CheckIcon}
          label={t('allFine.confirm', { count: selectedDetectors.length })}
          isBusy={isLogging}
          isDisabled={selectedDetectors.length === 0}
          onPress={() => logAllFine(selectedDetectors)}
        />
      }
    >
      <Text color="secondaryText">{t('allFine.hint')}</Text>
      <Section
        title={t('flatCount', { count: selectedGroups.length })}
        action={{
          label: t(isEverySelected ? 'allFine.selectNone' : 'allFine.selectAll'),
          onPress: () => setSkippedKeys(isEverySelected ? groupKeys : []),
        }}
      >
        <View role="group" aria-label={t('flats')}>
          <ChipGrid>
            {groups.map(({ key, unit }) => (
              <Chip
                key={key}
                label={unit?.label ?? t('commonArea')}
                isSelected={!skippedKeys.includes(key)}
                onPress={() => setSkippedKeys(toggleValue(skippedKeys, key))}
              />
            ))}
          </ChipGrid>
        </View>
      </Section>
    </Sheet>
  );
}
