import MessageText from 'iconsax-react-nativejs/dist/cjs/MessageText';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import type { EntityRecord } from '../../domain/entities/registry';
import { useTranslation } from '../../hooks/useTranslation';

interface CustomerNotesProps {
  appointment: EntityRecord<'appointment'>;
  file: PropertyFile;
}

/** What customers wrote on the page of the appointment's link. */
export function CustomerNotes({
  appointment,
  file: { customerNotes, units },
}: CustomerNotesProps): ReactElement | null {
  const { t } = useTranslation('notices');
  const lines = customerNotes
    .filter(({ appointmentId }) => appointmentId === appointment.id)
    .map(({ unitId, text }) => {
      const unit = units.find(({ id }) => id === unitId);
      return unit ? `${unit.label}: ${text}` : text;
    });
  if (lines.length === 0) return null;

  return (
    <Banner
      tone="accent"
      icon={MessageText}
      title={t('customerNotes', { count: lines.length })}
      message={lines.join('\n')}
    />
  );
}
