import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is set, Android's back button calls it instead of leaving the screen. */
export function useHardwareBack(onBack: (() => unknown) | undefined): void {
  const navigation = useContext(NavigationContext);
  const isEnabled = Platform.OS === 'android' && onBack !== undefined;
  const handleBackPress = useEffectEvent(() => {
    if (navigation && !navigation.isFocused()) return false;
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
