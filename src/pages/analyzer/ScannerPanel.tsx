import Camera from 'iconsax-react-nativejs/dist/cjs/Camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, Button, ProgressBar, Stack, Text, useLayout } from '../../components';
import { describeError } from '../../hooks/describeError';
import { usePlatform } from '../../hooks/usePlatform';
import { useTranslation } from '../../hooks/useTranslation';
import type { QrDecoderHandle, ViewfinderHandle } from '../../ports/analyzer';
import { isBinaryCode, readCodeFromStill } from '../../services/analyzer/qrImport';
import { createStyles, radii } from '../../theme';
import { BusyRow } from './BusyRow';

const MAX_VIEWFINDER_HEIGHT_SHARE = 0.45;

export function ScannerPanel({ onCodeText }: { onCodeText(text: string): unknown }): ReactElement {
  const { t } = useTranslation('analyzer');
  const styles = useStyles();
  const { height } = useLayout();
  const { qrScanner } = usePlatform().analyzer;
  const viewfinder = useRef<ViewfinderHandle>(null);
  const decoder = useRef<QrDecoderHandle>(null);
  const runningDecode = useRef<AbortController>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);
  useEffect(() => () => runningDecode.current?.abort(), []);

  async function decodeStill(): Promise<void> {
    if (runningDecode.current || !viewfinder.current || !decoder.current) return;
    runningDecode.current = new AbortController();
    const control = { signal: runningDecode.current.signal, onProgress: setProgress };
    setProgress(0);
    try {
      onCodeText(await readCodeFromStill(decoder.current, viewfinder.current, control));
    } catch (error) {
      setErrorText(describeError(error));
    } finally {
      runningDecode.current = null;
      setProgress(null);
    }
  }

  return (
    <Stack>
      <View style={[styles.viewfinder, { maxWidth: height * MAX_VIEWFINDER_HEIGHT_SHARE }]}>
        <qrScanner.Viewfinder
          ref={viewfinder}
          onCode={(text) => (isBinaryCode(text) ? decodeStill() : onCodeText(text))}
          onError={() => setErrorText(t('errors.qrCameraFailed'))}
        />
        <qrScanner.Decoder ref={decoder} />
      </View>
      {errorText ? (
        <Banner tone="warning" message={errorText} />
      ) : (
        <Text variant="detail" color="secondaryText" align="center">
          {t('qr.hint')}
        </Text>
      )}
      {progress === null ? (
        <Button icon={Camera} label={t('qr.takePicture')} onPress={decodeStill} />
      ) : (
        <Stack gap="xs">
          <BusyRow label={t('qr.decoding')} />
          <ProgressBar progress={progress} label={t('qr.decoding')} />
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Square, so that it shows the part of the still that is decoded.
  viewfinder: {
    width: '100%',
    aspectRatio: 1,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.summary,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.scrim,
  },
}));
