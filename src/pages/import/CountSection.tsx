import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import Home from 'iconsax-react-nativejs/dist/cjs/Home';
import Profile2User from 'iconsax-react-nativejs/dist/cjs/Profile2User';
import type { ReactElement } from 'react';
import { FlameIcon, MenuRow, MenuSection } from '../../components';
import {
  IMPORT_OUTCOMES,
  IMPORTED_ENTITIES,
  type ImportCounts,
  type ImportedEntity,
} from '../../domain/import/importProtocol';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';

const ICONS = {
  property: Home,
  contact: Profile2User,
  installation: FlameIcon,
  decree: DocumentText,
};

export function CountSection({
  title,
  counts,
}: {
  title: string;
  counts: ImportCounts;
}): ReactElement {
  const { t } = useTranslation('import');
  const { formatNumber } = useFormat();

  function describeCounts(entity: ImportedEntity): string {
    const parts = IMPORT_OUTCOMES.flatMap((outcome) => {
      const count = counts[entity]?.[outcome];
      return count ? t(`outcomes.${outcome}`, { number: formatNumber(count) }) : [];
    });
    return parts.join(' · ') || t('outcomes.none');
  }

  return (
    <MenuSection title={title}>
      {IMPORTED_ENTITIES.filter((entity) => counts[entity]).map((entity) => (
        <MenuRow
          key={entity}
          icon={ICONS[entity]}
          label={t(`entities.${entity}`)}
          value={describeCounts(entity)}
        />
      ))}
    </MenuSection>
  );
}
