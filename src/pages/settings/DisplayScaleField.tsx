import Smallcaps from 'iconsax-react-nativejs/dist/cjs/Smallcaps';
import { useState, type ReactElement } from 'react';
import { PickerField, Sheet, Stepper } from '../../components';
import { DISPLAY_SCALE } from '../../domain/settings/settings';
import { useFormat } from '../../hooks/useFormat';
import { useSettings } from '../../hooks/useSettings';
import { useTranslation } from '../../hooks/useTranslation';

/** A new scale moves everything on the screen, so the stepper stands at a sheet's bottom edge. */
export function DisplayScaleField(): ReactElement {
  const { t } = useTranslation('settings');
  const { formatPercent } = useFormat();
  const [settings, changeSettings] = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <PickerField
        label={t('displayScale')}
        icon={Smallcaps}
        valueLabel={formatPercent(settings.scale)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isVisible={isSheetOpen} title={t('display')} onClose={() => setIsSheetOpen(false)}>
        <Stepper
          {...DISPLAY_SCALE}
          label={t('displayScale')}
          value={settings.scale}
          formatValue={formatPercent}
          onChange={(scale) => changeSettings({ scale })}
        />
      </Sheet>
    </>
  );
}
