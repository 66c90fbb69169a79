import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable, type TouchableProps } from './Touchable';

/** A plain view without `onPress`. */
export function OptionalTouchable({ onPress, ...props }: Partial<TouchableProps>): ReactElement {
  return onPress ? (
    <Touchable {...props} onPress={onPress} />
  ) : (
    <View style={props.style}>{props.children}</View>
  );
}
