import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { lightPalette, type Palette } from './palettes';

export interface Theme {
  colors: Palette;
  isDark: boolean;
  /** The factor that applies to all text. */
  scale: number;
  isMotionReduced: boolean;
}

export const ThemeContext = createContext<Theme>({
  colors: lightPalette,
  isDark: false,
  scale: 1,
  isMotionReduced: false,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook whose style sheet is built once per theme and shared by all its callers. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}

/** One style for each entry of `values`. */
export function mapToStyles<Name extends string, Value, Style>(
  values: Record<Name, Value>,
  buildStyle: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(values).map(([name, value]) => [name, buildStyle(value)]);
  return Object.fromEntries(entries);
}
