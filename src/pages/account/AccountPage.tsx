import ArrowLeft2 from 'iconsax-react-nativejs/dist/cjs/ArrowLeft2';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Backdrop,
  Button,
  Card,
  IconButton,
  Logo,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../theme';

interface AccountPageProps {
  title: string;
  intro: string;
  /** Secondary actions below the card. */
  links: { label: string; onPress(): unknown }[];
  onBack?(): void;
  children: ReactNode;
}

/** The frame of the screens that stand before the app: sign-in, first sync and lock. */
export function AccountPage({
  title,
  intro,
  links,
  onBack,
  children,
}: AccountPageProps): ReactElement {
  const { t } = useTranslation();
  useHardwareBack(onBack);
  return (
    <>
      <Backdrop />
      <Screen>
        <View style={styles.column}>
          <Row gap="md">
            {onBack ? (
              <IconButton icon={ArrowLeft2} variant="neutral" label={t('back')} onPress={onBack} />
            ) : (
              <Logo size={52} />
            )}
            <Text variant="display">{t('appName')}</Text>
          </Row>
          <Stack gap="xs">
            <Text variant="greeting" role="heading">
              {title}
            </Text>
            <Text color="secondaryText">{intro}</Text>
          </Stack>
          <Card>
            <Stack gap="lg">{children}</Stack>
          </Card>
          <Row gap="xs" isWrapping justify="center">
            {links.map((link) => (
              <Button key={link.label} {...link} variant="plain" isCompact />
            ))}
          </Row>
        </View>
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingTop: spacing.md,
  },
});
