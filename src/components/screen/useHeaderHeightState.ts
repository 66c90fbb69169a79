import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaneContext } from '../layout/useLayout';
import { PLAIN_HEADER_HEIGHT } from './ScreenHeader';

const lastHeightsByScreen = new Map<string, number>();

/**
 * Starts from the height that the header had when its screen was last open. Where the measured
 * height equals it, the body is rendered and laid out only once.
 */
export function useHeaderHeightState(
  hasTitle: boolean,
): [height: number, setHeight: (height: number) => void] {
  const screenKey = [
    useContext(NavigationRouteContext)?.name,
    useContext(PaneContext)?.kind,
  ].join();
  const plainHeight = useSafeAreaInsets().top + (hasTitle ? PLAIN_HEADER_HEIGHT : 0);
  const [height, setHeight] = useState(lastHeightsByScreen.get(screenKey) ?? plainHeight);
  useEffect(() => {
    lastHeightsByScreen.set(screenKey, height);
  }, [screenKey, height]);
  return [height, setHeight];
}
