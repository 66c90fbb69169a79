import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CheckIcon, Chip, ChipRow, ListCard, Text, useAction } from '../../components';
import type { EnergyLawHint } from '../../domain/energyLaw/hints';
import type { EnergyLawItem, EnergyLawStatus } from '../../domain/entities/energyLawCheck';
import type { EntityRecord } from '../../domain/entities/registry';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { saveEnergyLawCheck } from '../../services/energyLaw/energyLawChecks';
import type { Tone } from '../../theme';
import { RecordSyncMark } from '../sync/RecordSyncMark';
import { useHintText } from './useHintText';

const STATUS_TONES: Record<EnergyLawStatus, Tone> = {
  met: 'good',
  notMet: 'bad',
  exempt: 'neutral',
  notApplicable: 'neutral',
};

export interface CheckProps {
  propertyId: string;
  item: EnergyLawItem;
  check: EntityRecord<'energyLawCheck'> | undefined;
  hint: EnergyLawHint | null;
  today: string;
}

export function EnergyLawCard({ propertyId, item, check, hint, today }: CheckProps): ReactElement {
  const { t } = useTranslation('energyLaw');
  const session = useSession();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const getHintText = useHintText();
  const hintText = hint && getHintText(hint);
  const saveStatus = useAction((status: EnergyLawStatus) =>
    saveEnergyLawCheck(session, { propertyId, item, status, reason: hintText, checkedOn: today }),
  );
  const cardProps = {
    caption: t(`items.${item}.paragraph`),
    title: getValueLabel('energyLawItem', item),
    onPress: () => navigation.navigate('EnergyLawEditor', { propertyId, item }),
  };

  if (check) {
    const { status, deadline, reason, checkedOn } = check;
    return (
      <ListCard
        {...cardProps}
        status={{ label: getValueLabel('energyLawStatus', status), tone: STATUS_TONES[status] }}
        detail={joinDetails([reason, t('checkedOn', { date: formatDate(checkedOn) })])}
      >
        {deadline && (
          <Text variant="caption" color={deadline < today ? 'bad' : 'text'}>
            {t(deadline < today ? 'overdueSince' : 'dueBy', { date: formatDate(deadline) })}
          </Text>
        )}
        <RecordSyncMark entity="energyLawCheck" recordId={check.id} />
      </ListCard>
    );
  }

  const quickStatus = hint?.suggestedStatus ?? 'met';
  return (
    <ListCard
      {...cardProps}
      detail={hintText ?? t(`items.${item}.rule`)}
      footer={
        <ChipRow>
          <Chip
            icon={CheckIcon}
            label={t('markAs', { status: getValueLabel('energyLawStatus', quickStatus) })}
            onPress={() => saveStatus(quickStatus)}
          />
        </ChipRow>
      }
    />
  );
}
