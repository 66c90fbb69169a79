import LanguageSquare from 'iconsax-react-nativejs/dist/cjs/LanguageSquare';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, FormSection, Stepper } from '../../components';
import { DISPLAY_SCALE } from '../../domain/settings/settings';
import { useFormat } from '../../hooks/useFormat';
import { useSettings } from '../../hooks/useSettings';

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation('settings');
  const { formatPercent } = useFormat();
  const [settings, changeSettings] = useSettings();

  return (
    <FormSection title={t('display')}>
      <Stepper
        {...DISPLAY_SCALE}
        label={t('displayScale')}
        value={settings.scale}
        formatValue={formatPercent}
        onChange={(scale) => changeSettings({ scale })}
      />

      <ChoiceField
        label={t('language')}
        icon={LanguageSquare}
        options={[
          { value: 'system', label: t('systemLanguage') },
          { value: 'de', label: 'Deutsch' },
          { value: 'en', label: 'English' },
        ]}
        value={settings.language}
        onChange={(language) => changeSettings({ language })}
      />
    </FormSection>
  );
}
