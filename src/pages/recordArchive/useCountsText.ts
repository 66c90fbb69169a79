import type { RecordCounts } from '../../domain/recordArchive/recordArchive';
import { useTranslation } from '../../hooks/useTranslation';

const COUNTED_ENTITIES = [
  'contact',
  'appointment',
  'installation',
  'measurement',
  'defect',
  'photo',
  'detector',
  'detectorLog',
  'visit',
  'workEntry',
  'decree',
  'document',
] as const;

/** Puts counts into words, such as "2 measurements, 1 photo". */
export function useCountsText(): (counts: RecordCounts) => string {
  const { t } = useTranslation('recordArchive');
  return (counts) =>
    COUNTED_ENTITIES.flatMap((entity) => {
      const count = counts[entity];
      return count ? t(`counts.${entity}`, { count }) : [];
    }).join(', ');
}
