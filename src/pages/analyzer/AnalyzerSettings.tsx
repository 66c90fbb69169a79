import { useNavigation } from '@react-navigation/native';
import Bluetooth from 'iconsax-react-nativejs/dist/cjs/Bluetooth';
import ScanBarcode from 'iconsax-react-nativejs/dist/cjs/ScanBarcode';
import Speedometer from 'iconsax-react-nativejs/dist/cjs/Speedometer';
import Verify from 'iconsax-react-nativejs/dist/cjs/Verify';
import { useState, type ReactElement } from 'react';
import { Button, ChoiceSheet, MenuRow, MenuSection, Sheet, SwitchField } from '../../components';
import { ANALYZERS } from '../../domain/analyzer/analyzerModels';
import type { Settings } from '../../domain/settings/settings';
import { useSettings } from '../../hooks/useSettings';
import { useTranslation } from '../../hooks/useTranslation';
import { ANALYZER_OPTIONS } from './analyzerOptions';
import { PairingPanel } from './PairingPanel';

export function AnalyzerSettings(): ReactElement {
  const { t } = useTranslation('analyzer');
  const [{ analyzerModel, pairedAnalyzer, qrInterface }, changeSettings] = useSettings();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'model' | 'pairing' | null>(null);
  const analyzer = analyzerModel === 'none' ? null : ANALYZERS[analyzerModel];
  const modelOptions = [{ value: 'none' as const, label: t('settings.none') }, ...ANALYZER_OPTIONS];
  const closeSheet = (): void => setOpenSheet(null);

  function applyChoice(changes: Partial<Settings>): void {
    changeSettings(changes);
    closeSheet();
  }

  return (
    <>
      <MenuSection title={t('settings.title')}>
        <MenuRow
          icon={Speedometer}
          label={t('settings.model')}
          detail={analyzer?.name ?? t('settings.none')}
          onPress={() => setOpenSheet('model')}
        />
        {analyzer?.channel === 'bluetooth' && (
          <MenuRow
            icon={Bluetooth}
            label={t('settings.pairedDevice')}
            detail={pairedAnalyzer?.name ?? t('settings.notPaired')}
            onPress={() => setOpenSheet('pairing')}
          />
        )}
        <SwitchField
          icon={ScanBarcode}
          label={t('settings.qrInterface')}
          detail={t('settings.qrInterfaceHint')}
          value={qrInterface}
          onChange={(isOn) => changeSettings({ qrInterface: isOn })}
        />
        <MenuRow
          icon={Verify}
          label={t('register.title')}
          detail={t('register.menuDetail')}
          onPress={() => navigation.navigate('AnalyzerRegister')}
        />
      </MenuSection>
      <ChoiceSheet
        isVisible={openSheet === 'model'}
        title={t('settings.model')}
        options={modelOptions}
        selectedValues={[analyzerModel]}
        onSelect={(model) => changeSettings({ analyzerModel: model })}
        onClose={closeSheet}
      />
      <Sheet isVisible={openSheet === 'pairing'} title={t('pairing.title')} onClose={closeSheet}>
        <PairingPanel onPair={(device) => applyChoice({ pairedAnalyzer: device })} />
        {pairedAnalyzer && (
          <Button
            variant="plain"
            label={t('pairing.forget', { name: pairedAnalyzer.name })}
            onPress={() => applyChoice({ pairedAnalyzer: null })}
          />
        )}
      </Sheet>
    </>
  );
}
