import Eraser from 'iconsax-react-nativejs/dist/cjs/Eraser';
import Refresh2 from 'iconsax-react-nativejs/dist/cjs/Refresh2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  Button,
  CheckIcon,
  Chip,
  ChipRow,
  CloseIcon,
  FullScreenModal,
  IconButton,
  Row,
  Stack,
  Text,
  TextField,
  useAction,
} from '../../components';
import type { Point } from '../../domain/drawing/geometry';
import { buildSignaturePath, isSignature } from '../../domain/drawing/signaturePath';
import { createStyles, spacing } from '../../theme';
import { SigningArea } from './SigningArea';

interface SignatureFormProps {
  /** What is being signed, one line per document. */
  subject: string[];
  signerName: string;
  /** If it rejects, the error is shown and the strokes stay. */
  onAccept(signature: { signerName: string; svgPath: string }): unknown;
  onClose(): void;
}

export function SignatureModal({
  visible,
  ...props
}: SignatureFormProps & { visible: boolean }): ReactElement {
  const { t } = useTranslation('media');
  return (
    <FullScreenModal isVisible={visible} label={t('signature.title')} onClose={props.onClose}>
      <SignatureForm {...props} />
    </FullScreenModal>
  );
}

function SignatureForm({
  subject,
  signerName,
  onAccept,
  onClose,
}: SignatureFormProps): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const [name, setName] = useState(signerName);
  const [strokes, setStrokes] = useState<Point[][]>([]);
  const [clearCount, setClearCount] = useState(0);
  const [isTurned, setIsTurned] = useState(false);
  const trimmedName = name.trim();

  const [acceptSignature, isAccepting] = useAction(() =>
    onAccept({ signerName: trimmedName, svgPath: buildSignaturePath(strokes) }),
  );

  function clearStrokes(): void {
    setStrokes([]);
    setClearCount(clearCount + 1);
  }

  function turnPad(): void {
    Keyboard.dismiss();
    setIsTurned(!isTurned);
  }

  const controls = (
    <Stack gap="sm">
      <ChipRow>
        <Chip label={t('signature.turn')} icon={Refresh2} onPress={turnPad} />
        <Chip label={t('signature.clear')} icon={Eraser} onPress={clearStrokes} />
      </ChipRow>
      <Button
        label={t('signature.accept')}
        icon={CheckIcon}
        isDisabled={!trimmedName || !isSignature(strokes)}
        isBusy={isAccepting}
        onPress={acceptSignature}
      />
    </Stack>
  );

  return (
    <SafeAreaView style={styles.safeArea}>
      <View style={[styles.page, isLandscape && styles.landscapePage, isTurned && styles.turned]}>
        <View style={isLandscape ? styles.sidePanel : styles.topPanel}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <Stack gap="sm">
              <Row justify="space-between">
                <Text role="heading" variant="value" color="heading">
                  {t('signature.title')}
                </Text>
                <IconButton
                  icon={CloseIcon}
                  variant="neutral"
                  label={t('common:close')}
                  onPress={onClose}
                />
              </Row>
              <Text variant="label">{subject.join('\n')}</Text>
              <TextField
                label={t('signature.signerName')}
                kind="name"
                value={name}
                onChange={setName}
                error={
                  !trimmedName && strokes.length > 0 ? t('common:validation.required') : undefined
                }
              />
            </Stack>
          </ScrollView>
          {isLandscape && controls}
        </View>
        <SigningArea key={clearCount} strokes={strokes} onChange={setStrokes} />
        {!isLandscape && controls}
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyles(() => ({
  safeArea: { flex: 1 },
  page: { flex: 1, gap: spacing.md, padding: spacing.md },
  landscapePage: { flexDirection: 'row' },
  turned: { transform: [{ rotate: '180deg' }] },
  topPanel: { maxHeight: '38%' },
  sidePanel: { width: 290, gap: spacing.sm },
}));
