import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';
import { PaneContext } from '../layout/useLayout';

/** Leaves the current screen. Undefined in a tab, in a detail pane and on the first screen. */
export function useGoBack(): (() => void) | undefined {
  const pane = useContext(PaneContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  // `navigation.canGoBack()` is also true for a first screen while another one covers it.
  const isFirstRoute = navigation?.getState().routes[0]?.key === route?.key;
  const canGoBack = !isInTab && pane?.kind !== 'detail' && !isFirstRoute;
  return canGoBack ? () => navigation?.goBack() : undefined;
}
