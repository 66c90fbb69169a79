import type { ViewStyle } from 'react-native';
import { sizes, spacing } from '../../theme';

/** The centred column in which a screen's header, content and footer align. */
export const contentColumn: ViewStyle = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: spacing.gutter,
};
