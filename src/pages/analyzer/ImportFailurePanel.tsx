import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import type { ReactElement } from 'react';
import { Banner, Button, Stack, useAction } from '../../components';
import { hasErrorCode } from '../../domain/errors/appError';
import { describeError } from '../../hooks/describeError';
import { usePlatform } from '../../hooks/usePlatform';
import { useTranslation } from '../../hooks/useTranslation';
import type { ImportFailure } from './useAnalyzerImport';

const PERMISSION_ERROR_CODES = ['bluetoothDenied', 'qrCameraDenied'];

interface ImportFailurePanelProps {
  failure: ImportFailure;
  onPair(): void;
  onClose(): void;
}

export function ImportFailurePanel({
  failure: { error, retryImport, codeText = '' },
  onPair,
  onClose,
}: ImportFailurePanelProps): ReactElement {
  const { t } = useTranslation(['analyzer', 'common']);
  const { links, sharing } = usePlatform();
  const openSettings = useAction(() => links.openAppSettings());
  const shareCode = useAction(() => sharing.shareText(codeText));

  return (
    <Stack>
      <Banner tone="bad" message={describeError(error)} />
      {PERMISSION_ERROR_CODES.some((code) => hasErrorCode(error, code)) && (
        <Button variant="secondary" label={t('common:openSettings')} onPress={openSettings} />
      )}
      {codeText !== '' && (
        <Button variant="secondary" label={t('qr.shareText')} onPress={shareCode} />
      )}
      {hasErrorCode(error, 'analyzerNotPaired') ? (
        <Button variant="secondary" label={t('pairing.title')} onPress={onPair} />
      ) : (
        <Button variant="secondary" label={t('common:retry')} onPress={retryImport} />
      )}
      <Button icon={Edit2} label={t('import.enterManually')} onPress={onClose} />
    </Stack>
  );
}
