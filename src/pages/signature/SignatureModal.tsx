import Eraser from 'iconsax-react-nativejs/dist/cjs/Eraser';
import Refresh2 from 'iconsax-react-nativejs/dist/cjs/Refresh2';
import { useState, type ReactElement } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  BusyButton,
  Button,
  CheckIcon,
  CloseIcon,
  FullScreenModal,
  IconButton,
  Row,
  Stack,
  Text,
  TextField,
} from '../../components';
import type { Point } from '../../domain/drawing/geometry';
import { buildSignaturePath, isSignature } from '../../domain/drawing/signaturePath';
import { useTranslation } from '../../hooks/useTranslation';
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
  const { t } = useTranslation('signature');
  return (
    <FullScreenModal isVisible={visible} label={t('title')} onClose={props.onClose}>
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
  const { t } = useTranslation(['signature', 'common']);
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const [name, setName] = useState(signerName);
  const [strokes, setStrokes] = useState<Point[][]>([]);
  const [clearCount, setClearCount] = useState(0);
  const [isTurned, setIsTurned] = useState(false);
  const trimmedName = name.trim();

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
      <Button
        isCompact
        variant="secondary"
        icon={Refresh2}
        label={t(isTurned ? 'turnBack' : 'turn')}
        onPress={turnPad}
      />
      <BusyButton
        label={t('accept')}
        icon={CheckIcon}
        isCompact={isLandscape}
        isDisabled={!trimmedName || !isSignature(strokes)}
        onPress={() => onAccept({ signerName: trimmedName, svgPath: buildSignaturePath(strokes) })}
      />
    </Stack>
  );

  return (
    <SafeAreaView style={styles.filling}>
      <View style={[styles.page, isLandscape && styles.landscapePage, isTurned && styles.turned]}>
        <View style={isLandscape ? styles.sidePanel : styles.topPanel}>
          <KeyboardAwareScrollView bottomOffset={spacing.xl} keyboardShouldPersistTaps="handled">
            <Stack gap="sm">
              <Row justify="space-between">
                <Text role="heading" variant="value" color="heading">
                  {t('title')}
                </Text>
                <IconButton
                  icon={CloseIcon}
                  variant="neutral"
                  label={t('common:close')}
                  onPress={onClose}
                />
              </Row>
              <View>
                {subject.map((line, index) => (
                  <Text key={index} variant={index === 0 ? 'caption' : 'detail'}>
                    {line}
                  </Text>
                ))}
              </View>
              <TextField
                label={t('signerName')}
                kind="name"
                value={name}
                onChange={setName}
                // The keyboard does not turn, and would cover the turned field.
                onFocus={() => setIsTurned(false)}
                error={
                  !trimmedName && strokes.length > 0 ? t('common:validation.required') : undefined
                }
              />
            </Stack>
          </KeyboardAwareScrollView>
          {isLandscape && controls}
        </View>
        <View style={styles.filling}>
          <SigningArea key={clearCount} strokes={strokes} onChange={setStrokes} />
          <View style={styles.padCorner}>
            <Button
              isCompact
              variant="plain"
              icon={Eraser}
              label={t('clear')}
              isDisabled={strokes.length === 0}
              onPress={clearStrokes}
            />
          </View>
        </View>
        {!isLandscape && controls}
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyles(() => ({
  filling: { flex: 1 },
  padCorner: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  page: { flex: 1, gap: spacing.md, padding: spacing.md },
  landscapePage: { flexDirection: 'row' },
  turned: { transform: [{ rotate: '180deg' }] },
  topPanel: { maxHeight: '46%' },
  sidePanel: { width: '32%', minWidth: 290, gap: spacing.sm },
}));
