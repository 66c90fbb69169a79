import type { ReactElement, ReactNode } from 'react';
import { ListCard, type IconComponent } from '../../components';
import type { ChangeSubject } from '../../database/sync/syncTables';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import type { Tone } from '../../theme';
import { useFieldText } from '../changes/useFieldText';

interface ChangeCardProps {
  subject: Pick<ChangeSubject, 'entity' | 'address'> & { createdAt?: string };
  /** The changed fields. Without any, the title names the kind of record. */
  fields?: string[];
  action?: string;
  message?: string | null;
  icon: IconComponent;
  tone: Tone;
  children?: ReactNode;
}

/** Names a change in words, such as "Lindenstraße 2: Phone number". */
export function ChangeCard({
  subject,
  fields = [],
  action,
  message,
  icon,
  tone,
  children,
}: ChangeCardProps): ReactElement {
  const { formatDateTime } = useFormat();
  const { getEntityLabel, getFieldLabel } = useRecordLabels();
  const { hasFieldLabel } = useFieldText(subject.entity);
  const entityLabel = getEntityLabel(subject.entity);
  const fieldLabels = fields
    .filter(hasFieldLabel)
    .map((field) => getFieldLabel(subject.entity, field))
    .join(', ');

  return (
    <ListCard
      icon={icon}
      tone={tone}
      caption={joinDetails([
        fieldLabels ? entityLabel : action,
        subject.createdAt && formatDateTime(subject.createdAt),
      ])}
      title={[subject.address, fieldLabels || entityLabel].filter(Boolean).join(': ')}
      detail={message}
      footer={children}
    />
  );
}
