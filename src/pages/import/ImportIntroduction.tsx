import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import Eye from 'iconsax-react-nativejs/dist/cjs/Eye';
import Refresh2 from 'iconsax-react-nativejs/dist/cjs/Refresh2';
import type { ReactElement } from 'react';
import { MenuRow, MenuSection } from '../../components';
import { IMPORT_LIMITS } from '../../domain/import/importLimits';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';

const STEPS = [
  { name: 'export', icon: DocumentText },
  { name: 'review', icon: Eye },
  { name: 'repeat', icon: Refresh2 },
] as const;

export function ImportIntroduction(): ReactElement {
  const { t } = useTranslation('import');
  const { formatNumber } = useFormat();
  const limits = {
    megabytes: IMPORT_LIMITS.fileMegabytes,
    rows: formatNumber(IMPORT_LIMITS.rowCount),
  };
  return (
    <MenuSection title={t('introduction.title')} hint={t('introduction.limits', limits)}>
      {STEPS.map(({ name, icon }) => (
        <MenuRow
          key={name}
          icon={icon}
          label={t(`introduction.${name}.label`)}
          detail={t(`introduction.${name}.detail`)}
        />
      ))}
    </MenuSection>
  );
}
