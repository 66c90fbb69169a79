import Cloud from 'iconsax-react-nativejs/dist/cjs/Cloud';
import Mobile from 'iconsax-react-nativejs/dist/cjs/Mobile';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, ListCard, Row, Text, type IconComponent } from '../../components';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import type { VersionState } from '../../domain/documents/versions';
import { getDeliveryStatus, type DeliveryStatus } from '../../domain/mail/delivery';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useBackgroundQuery } from '../../hooks/useLocalQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { getListedAt, type DocumentRow } from '../../services/documents/documentList';
import { findVersionState } from '../../services/documents/versionState';
import type { ColorName } from '../../theme';
import { RecordSyncMark } from '../sync/RecordSyncMark';
import { useDocumentSummary } from './useDocumentSummary';

interface DocumentCardProps {
  row: DocumentRow;
  /** In a house file the address is known, and every PDF says whether it is on the device. */
  isInHouseFile?: boolean;
  isSelected?: boolean;
  onOpen(row: DocumentRow): void;
}

const DELIVERY_COLORS = {
  queued: 'warning',
  sent: 'secondaryText',
  handedOver: 'secondaryText',
  failed: 'bad',
  withdrawing: 'warning',
  withdrawn: 'secondaryText',
} as const;

const VERSION_TONES = { outdated: 'warning', replaced: 'neutral' } as const;

export const DocumentCard = memo(function DocumentCard(props: DocumentCardProps): ReactElement {
  const { entity, record } = props.row;
  // Invoices and forms have no versions, and share the query for null.
  const state = useBackgroundQuery(findVersionState, entity === 'document' ? record.id : null);
  return <CardContent {...props} versionState={state ?? 'current'} />;
});

/** Most versions prove to be current, and then it does not render again. */
const CardContent = memo(function CardContent({
  row,
  versionState,
  isInHouseFile,
  isSelected,
  onOpen,
}: DocumentCardProps & { versionState: VersionState }): ReactElement {
  const { t } = useTranslation('documents');
  const { formatDate, formatMoney } = useFormat();
  const { title, number, recipientName, icon, status } = useDocumentSummary(row);
  const street =
    !isInHouseFile && (row.address ? formatStreetLine(row.address) : t('list.filters.district'));
  const deliveryStatus = findDeliveryStatus(row);
  const invoiceName = row.entity === 'invoice' && [title, number].filter(Boolean).join(' ');
  const detailLines = [
    joinDetails([recipientName, street]),
    joinDetails([invoiceName, formatDate(getListedAt(row))]),
  ];

  return (
    <ListCard
      icon={icon}
      title={row.entity === 'invoice' ? formatMoney(row.record.total) : title}
      detail={detailLines.filter(Boolean).join('\n')}
      status={
        versionState !== 'current'
          ? { label: t(`versions.${versionState}`), tone: VERSION_TONES[versionState] }
          : status
      }
      isSelected={isSelected}
      onPress={() => onOpen(row)}
    >
      {deliveryStatus && (
        <StateLine
          icon={Sms}
          label={t(`delivery.${deliveryStatus}`)}
          color={DELIVERY_COLORS[deliveryStatus]}
        />
      )}
      {row.isOnDevice === false && (
        <StateLine icon={Cloud} label={t('file.notOnDevice')} color="warning" />
      )}
      {row.isOnDevice && isInHouseFile && (
        <StateLine icon={Mobile} label={t('file.onDevice')} color="secondaryText" />
      )}
      <RecordSyncMark entity={row.entity} recordId={row.record.id} />
    </ListCard>
  );
});

function findDeliveryStatus(row: DocumentRow): DeliveryStatus | null {
  if (row.latestEmail) return getDeliveryStatus(row.latestEmail);
  // An employee does not receive the collective e-mail that carried the invoice.
  return row.entity === 'invoice' && row.record.status === 'sent' ? 'sent' : null;
}

function StateLine({
  icon,
  label,
  color,
}: {
  icon: IconComponent;
  label: string;
  color: ColorName;
}): ReactElement {
  return (
    <Row gap="xs">
      <Icon icon={icon} size={14} color={color} />
      <Text variant="small" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
