import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../../theme';

/** Colours what the navigators draw between and behind screens. */
export function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.hairline,
        notification: colors.accent,
      },
    }),
    [colors, isDark],
  );
}
