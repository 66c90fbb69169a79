import Broom from 'iconsax-react-nativejs/dist/cjs/Broom';
import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import Judge from 'iconsax-react-nativejs/dist/cjs/Judge';
import { memo, type ReactElement } from 'react';
import { DetectorIcon, FlameIcon, ListCard, Text, type IconComponent } from '../../components';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import { type WorkItem, type WorkKind, type WorkStatus } from '../../domain/openWork/openWork';
import { useTranslation } from '../../hooks/useTranslation';
import { RecordSyncMark } from '../sync/RecordSyncMark';
import { useWorkText } from './useWorkText';

const KIND_ICONS: Record<WorkKind, IconComponent> = {
  appointment: Calendar,
  dueWork: Broom,
  detector: DetectorIcon,
  defect: Danger,
  energyLawCheck: Judge,
  installation: FlameIcon,
};

export interface WorkCardProps {
  item: WorkItem;
  /** The status that the list is filtered by. */
  status: WorkStatus;
  today: string;
  isUserShown: boolean;
  isSelected: boolean;
  onOpen(item: WorkItem): void;
}

export const WorkCard = memo(function WorkCard({
  item,
  status,
  today,
  isUserShown,
  isSelected,
  onOpen,
}: WorkCardProps): ReactElement {
  const { t } = useTranslation();
  const { getDateText, getDescription, getStatus } = useWorkText(today);
  const itemStatus = getStatus(item, status);
  return (
    <ListCard
      icon={KIND_ICONS[item.kind]}
      tone={itemStatus.tone}
      caption={getDateText(item)}
      title={formatStreetLine(item) || t('errors.notAssigned')}
      detail={getDescription(item)}
      maxDetailLines={4}
      status={itemStatus}
      isSelected={isSelected}
      onPress={() => onOpen(item)}
    >
      {isUserShown && (
        <Text variant="small" color="secondaryText">
          {item.userName}
        </Text>
      )}
      {item.kind === 'appointment' && (
        <RecordSyncMark entity="appointment" recordId={item.appointment.id} />
      )}
      {item.kind === 'defect' && <RecordSyncMark entity="defect" recordId={item.defect.id} />}
    </ListCard>
  );
});
