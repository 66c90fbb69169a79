import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { useAction } from '../feedback/useAction';
import { ListCell } from '../screen/ListCell';
import { FIRST_DRAW, useDrawDistance } from '../screen/offscreenContent';
import type { Option } from '../types';
import { OptionRow } from './OptionRow';

interface OptionListProps {
  /** Undefined while loading. */
  options: readonly Option<string>[] | undefined;
  /** A list makes the options checkboxes. */
  selectedValue: readonly string[] | string | null | undefined;
  onSelect(value: string): void;
  onEndReached?(): void;
  empty: ReactElement;
}

/** Search results to choose from. It returns to its top when the first option changes. */
export function OptionList({
  options,
  selectedValue,
  onSelect,
  onEndReached,
  empty,
}: OptionListProps): ReactElement {
  const listRef = useRef<FlashListRef<Option<string>>>(null);
  const selectValue = useAction(onSelect);
  const drawDistance = useDrawDistance(options);
  const firstValue = options?.[0]?.value;
  const selectedValues = [selectedValue].flat();
  const role = Array.isArray(selectedValue) ? 'checkbox' : 'radio';

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstValue]);

  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={listRef}
      data={options}
      keyExtractor={({ value }) => value}
      renderItem={({ item: { value, ...row } }) => (
        <View style={styles.option}>
          <OptionRow
            {...row}
            role={role}
            isSelected={selectedValues.includes(value)}
            onPress={() => selectValue(value)}
          />
        </View>
      )}
      ListEmptyComponent={options && empty}
      overrideProps={FIRST_DRAW}
      drawDistance={drawDistance}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({ option: { paddingBottom: spacing.sm } });
