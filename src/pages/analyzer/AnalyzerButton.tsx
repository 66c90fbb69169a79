import Speedometer from 'iconsax-react-nativejs/dist/cjs/Speedometer';
import type { ReactElement } from 'react';
import { IconButton } from '../../components';
import { useSettings } from '../../hooks/useSettings';
import { useTranslation } from '../../hooks/useTranslation';

/** The device icon, which is orange when an analyzer is configured. */
export function AnalyzerButton({ onPress }: { onPress(): unknown }): ReactElement {
  const { t } = useTranslation('analyzer');
  const [{ analyzerModel }] = useSettings();
  const variant = analyzerModel === 'none' ? 'neutral' : 'filled';
  return (
    <IconButton icon={Speedometer} variant={variant} label={t('import.start')} onPress={onPress} />
  );
}
