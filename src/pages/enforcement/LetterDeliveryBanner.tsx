import DirectboxSend from 'iconsax-react-nativejs/dist/cjs/DirectboxSend';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components';
import { loadEnforcementSteps } from '../../database/queries/enforcementSteps';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { getCreatedAt } from '../../domain/documents/versions';
import { listLetterEffects, type Step } from '../../domain/enforcement/steps';
import type { EntityRecord } from '../../domain/entities/registry';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { recordLetterDelivery } from '../../services/enforcement/enforcementSteps';
import { DeliverySheet } from './DeliverySheet';
import { useVoidSteps } from './useVoidSteps';

interface LetterDeliveryBannerProps {
  letter: EntityRecord<'document'>;
  /** The banner of its e-mail already says that it has gone out. */
  isMailed: boolean;
}

/** Says whether a notice, reminder or report has gone out, and records that it was posted. */
export function LetterDeliveryBanner(props: LetterDeliveryBannerProps): ReactElement | null {
  const { propertyId } = props.letter;
  if (!propertyId || listLetterEffects(props.letter).length === 0) return null;
  return <StepBanner {...props} propertyId={propertyId} />;
}

function StepBanner({
  letter,
  isMailed,
  propertyId,
}: LetterDeliveryBannerProps & { propertyId: string }): ReactElement | null {
  const { t } = useTranslation('enforcement', { keyPrefix: 'delivery' });
  const { formatDate } = useFormat();
  const session = useSession();
  const getVoidAction = useVoidSteps();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const propertySteps = useLocalQuery(loadEnforcementSteps, propertyId);
  const isOfLetter = ({ documentId }: Step): boolean => documentId === letter.id;
  if (!propertySteps || propertySteps.queuedSteps.some(isOfLetter)) return null;

  const steps = propertySteps.steps.filter(isOfLetter);
  const lastStep = steps.at(-1);
  if (lastStep) {
    const message = t(`channels.${lastStep.channel}`, { date: formatDate(lastStep.date) });
    return isMailed ? null : <Banner tone="good" message={message} action={getVoidAction(steps)} />;
  }
  return (
    <>
      <Banner
        icon={DirectboxSend}
        title={t('record')}
        message={t('unsent')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DeliverySheet
          title={t('record')}
          earliestDate={toLocalDate(getCreatedAt(letter))}
          onSave={(delivery) => recordLetterDelivery(session, letter, delivery)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
