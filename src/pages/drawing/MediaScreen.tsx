import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/cjs/ArrowLeft2';
import {
  useLayoutEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton, Row, Text, useLayout } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles, darkPalette, spacing, ThemeContext, useTheme } from '../../theme';

/** In a lower window, as on a turned phone, the controls stand beside the image. */
const MIN_STACKED_HEIGHT = 500;
const SIDE_PANEL_WIDTH = 344;

interface MediaScreenProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  actions?: ReactNode;
  /** Lies over the image, which keeps its size. */
  notice?: ReactNode;
  controls: ReactNode;
}

/** A screen that gives an image all the space that its header and controls leave. */
export function MediaScreen({
  title,
  subtitle,
  actions,
  notice,
  controls,
  children,
}: MediaScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, height } = useLayout();
  const hasSidePanel = height < MIN_STACKED_HEIGHT && width > height;

  // From iOS 26 a swipe to the right anywhere on the screen would go back instead of drawing.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  const header = (
    <Row gap="md" style={styles.bar}>
      <IconButton
        icon={ArrowLeft2}
        variant="neutral"
        label={t('back')}
        onPress={navigation.goBack}
      />
      <View style={styles.filling}>
        <Text role="heading" variant="heading" color="heading" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="detail" color="secondaryText" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      {actions}
    </Row>
  );
  const controlBar = <View style={styles.bar}>{controls}</View>;

  return (
    <SafeAreaView style={[styles.screen, hasSidePanel && styles.sideBySide]}>
      {hasSidePanel ? (
        <ScrollView style={styles.sidePanel} contentContainerStyle={styles.sidePanelContent}>
          {header}
          {controlBar}
        </ScrollView>
      ) : (
        header
      )}
      <View style={styles.filling}>
        {children}
        {notice ? <View style={styles.notice}>{notice}</View> : null}
      </View>
      {!hasSidePanel && controlBar}
    </SafeAreaView>
  );
}

/** Photos are shown on dark in both themes. */
export function DarkTheme({ children }: PropsWithChildren): ReactElement {
  const theme = useTheme();
  const isFocused = useIsFocused();
  const darkTheme = useMemo(() => ({ ...theme, colors: darkPalette, isDark: true }), [theme]);
  return (
    <ThemeContext value={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  sideBySide: { flexDirection: 'row' },
  sidePanel: { width: SIDE_PANEL_WIDTH, flexGrow: 0 },
  sidePanelContent: { flexGrow: 1, justifyContent: 'space-between' },
  bar: { padding: spacing.md },
  notice: { position: 'absolute', top: 0, left: spacing.md, right: spacing.md },
  filling: { flex: 1 },
}));
