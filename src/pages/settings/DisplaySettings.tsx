import LanguageSquare from 'iconsax-react-nativejs/dist/cjs/LanguageSquare';
import type { ReactElement } from 'react';
import { ChoiceField, FormSection } from '../../components';
import { useSettings } from '../../hooks/useSettings';
import { useTranslation } from '../../hooks/useTranslation';
import { DisplayScaleField } from './DisplayScaleField';

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation('settings');
  const [settings, changeSettings] = useSettings();

  return (
    <FormSection title={t('display')}>
      <DisplayScaleField />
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
