import { memo, type ReactElement } from 'react';
import { OptionRow, type IconComponent } from '../../../components';

interface AssignmentOptionProps {
  rowKey: string;
  icon: IconComponent;
  label: string;
  detail: string;
  isSelected: boolean;
  onToggle(rowKey: string): void;
}

export const AssignmentOption = memo(function AssignmentOption({
  rowKey,
  onToggle,
  ...row
}: AssignmentOptionProps): ReactElement {
  return <OptionRow {...row} role="checkbox" onPress={() => onToggle(rowKey)} />;
});
