import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import {
  useLayoutEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { LanguageContext } from '../hooks/useLanguage';
import { usePlatform } from '../hooks/usePlatform';
import { useSettings } from '../hooks/useSettings';
import { TodayContext, useClockDate } from '../hooks/useToday';
import { i18n } from '../i18n/i18n';
import { selectLanguage, type Language } from '../i18n/language';
import { combineTextScales, darkPalette, lightPalette, ThemeContext, type Theme } from '../theme';
import { fontAssets } from '../theme/fontAssets';
import { ErrorBoundary } from './feedback/ErrorBoundary';
import { WindowSizeContext } from './layout/useLayout';
import { OverlayProvider } from './overlays/overlayContext';
import { OverlayHost } from './overlays/OverlayHost';

function useDeviceTheme(fontScale: number): Theme {
  const [settings] = useSettings();
  const isDark = useColorScheme() === 'dark';
  const scale = combineTextScales(settings.scale, fontScale);
  const isMotionReduced = useReducedMotion();
  return useMemo(
    () => ({ colors: isDark ? darkPalette : lightPalette, isDark, scale, isMotionReduced }),
    [isDark, scale, isMotionReduced],
  );
}

/** Undefined until i18next has its first language. */
function useAppliedLanguage(): Language | undefined {
  const [settings] = useSettings();
  const { deviceInfo } = usePlatform();
  const language = selectLanguage([settings.language, ...deviceInfo.getLanguageTags()]);
  const [appliedLanguage, setAppliedLanguage] = useState<Language>();
  useLayoutEffect(() => {
    // Synchronous, because all resources are bundled.
    void i18n.changeLanguage(language);
    setAppliedLanguage(language);
  }, [language]);
  return appliedLanguage;
}

/** Mounted once, inside the Redux and platform providers. */
export function UiProvider({ children }: PropsWithChildren): ReactElement | null {
  const windowSize = useWindowDimensions();
  const theme = useDeviceTheme(windowSize.fontScale);
  const language = useAppliedLanguage();
  const today = useClockDate();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!language || (!areFontsLoaded && !fontError)) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.page }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <TodayContext value={today}>
            <LanguageContext value={language}>
              <ThemeContext value={theme}>
                <WindowSizeContext value={windowSize}>
                  <OverlayProvider>
                    <StatusBar style="auto" />
                    <ErrorBoundary>{children}</ErrorBoundary>
                    <OverlayHost isRoot />
                  </OverlayProvider>
                </WindowSizeContext>
              </ThemeContext>
            </LanguageContext>
          </TodayContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
