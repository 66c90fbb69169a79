import Bluetooth from 'iconsax-react-nativejs/dist/cjs/Bluetooth';
import { useEffect, useState, type ReactElement } from 'react';
import { Banner, Button, OptionRow, Stack, Text, useAction } from '../../components';
import { hasErrorCode } from '../../domain/errors/appError';
import { describeError } from '../../hooks/describeError';
import { usePlatform } from '../../hooks/usePlatform';
import { useTranslation } from '../../hooks/useTranslation';
import type { BluetoothDevice } from '../../ports/analyzer';
import { scanForAnalyzers } from '../../services/analyzer/bluetoothImport';
import { BusyRow } from './BusyRow';

/** Scans for as long as it is mounted, up to the import timeout. */
export function PairingPanel({
  onPair,
}: {
  onPair(device: BluetoothDevice): unknown;
}): ReactElement {
  const { t } = useTranslation(['analyzer', 'common']);
  const { analyzer, links } = usePlatform();
  const openSettings = useAction(() => links.openAppSettings());
  const [devices, setDevices] = useState<BluetoothDevice[]>([]);
  const [scanError, setScanError] = useState<unknown>(null);
  const isScanning = scanError === null;
  const hasTimedOut = hasErrorCode(scanError, 'analyzerTimeout');

  useEffect(() => {
    if (!isScanning) return;
    const scan = new AbortController();
    const addDevice = (device: BluetoothDevice): void => setDevices((known) => [...known, device]);
    scanForAnalyzers(analyzer.bluetooth, addDevice, scan.signal).catch((error: unknown) => {
      if (!scan.signal.aborted) setScanError(error);
    });
    return () => scan.abort();
  }, [analyzer, isScanning]);

  function restartScan(): void {
    setDevices([]);
    setScanError(null);
  }

  return (
    <Stack>
      <Text color="secondaryText">{t('pairing.hint')}</Text>
      {devices.map((device) => (
        <OptionRow
          key={device.id}
          role="button"
          icon={Bluetooth}
          label={device.name}
          onPress={() => onPair(device)}
        />
      ))}
      {hasTimedOut && devices.length === 0 && (
        <Banner tone="warning" message={t('pairing.noneFound')} />
      )}
      {!isScanning && !hasTimedOut && <Banner tone="bad" message={describeError(scanError)} />}
      {hasErrorCode(scanError, 'bluetoothDenied') && (
        <Button variant="secondary" label={t('common:openSettings')} onPress={openSettings} />
      )}
      {isScanning ? (
        <BusyRow label={t('pairing.searching')} />
      ) : (
        <Button variant="secondary" label={t('pairing.searchAgain')} onPress={restartScan} />
      )}
    </Stack>
  );
}
