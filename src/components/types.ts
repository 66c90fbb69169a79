import type { IconComponent } from './icons/Icon';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconComponent;
}

export interface Action {
  label: string;
  onPress(): unknown;
  icon?: IconComponent;
}
