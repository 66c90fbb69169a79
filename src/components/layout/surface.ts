import { createContext, useContext } from 'react';
import { useTheme } from '../../theme';

export const SurfaceContext = createContext<'page' | 'card'>('page');

/** The background that sets a control off from the surface that it is on. */
export function useControlColor(): string {
  const { colors } = useTheme();
  return useContext(SurfaceContext) === 'card' ? colors.field : colors.card;
}
