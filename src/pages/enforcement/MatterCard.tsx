import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListCard, Text } from '../../components';
import { findOwnDueStage, type Matter } from '../../domain/enforcement/matter';
import { toMatterKey } from '../../domain/enforcement/steps';
import { joinDetails } from '../../domain/text/joinDetails';
import { useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { LetterButton } from './LetterButton';
import { useMatterText, useProgressText } from './useMatterText';

/** A matter with the letter that is due. `address` is for a list of several houses. */
export function MatterCard({
  matter,
  address,
}: {
  matter: Matter;
  address?: string;
}): ReactElement {
  const navigation = useNavigation();
  const { title, summary, status } = useMatterText(matter);
  const progress = useProgressText(matter);
  const unit = useRecord('unit', matter.unitId);
  const dueStage = findOwnDueStage(matter, useSession().user.role, useToday());
  const { propertyId } = matter;

  return (
    <ListCard
      title={address ?? title}
      detail={joinDetails([unit?.label, summary])}
      maxDetailLines={4}
      status={status}
      onPress={() => navigation.navigate('Matter', { propertyId, ...toMatterKey(matter) })}
      footer={dueStage && <LetterButton matter={matter} stage={dueStage} />}
    >
      {matter.steps.length > 0 && <Text variant="detail">{progress}</Text>}
    </ListCard>
  );
}
