import { useNavigation } from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import type { ReactElement } from 'react';
import { Section, Text, useActionSheet, useExpandableList } from '../../components';
import {
  listChecksLackingDecree,
  listStatutoryChecks,
} from '../../database/queries/statutoryChecks';
import { CHECK_KINDS, type CheckKind } from '../../domain/entities/statutoryCheck';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { CheckCard } from './CheckCard';
import { CHECK_ICONS } from './checkIcons';
import { useCanPerformCheck } from './useCanPerformCheck';

interface CheckHistoryProps {
  propertyId: string;
  appointmentId?: string;
}

/** The section of the house file for the master and a deputy. */
export function CheckHistory(props: CheckHistoryProps): ReactElement | null {
  const kinds = CHECK_KINDS.filter(useCanPerformCheck());
  return kinds.length > 0 ? <CheckSection {...props} kinds={kinds} /> : null;
}

function CheckSection({
  kinds,
  ...params
}: CheckHistoryProps & { kinds: CheckKind[] }): ReactElement {
  const { t } = useTranslation('statutoryChecks');
  const navigation = useNavigation();
  const chooseAction = useActionSheet();
  const { getValueLabel } = useRecordLabels();
  const { propertyId } = params;
  const checks = useLocalQuery(listStatutoryChecks, propertyId);
  const undecreedChecks = useLocalQuery(listChecksLackingDecree, useToday(), propertyId);
  const { visibleItems, showAllButton } = useExpandableList([...(checks ?? [])].reverse(), 2);

  const chooseKind = (): Promise<void> =>
    chooseAction({
      title: t('history.add'),
      actions: kinds.map((kind) => ({
        icon: CHECK_ICONS[kind],
        label: getValueLabel('statutoryCheckKind', kind),
        onPress: () => navigation.navigate('StatutoryCheckEditor', { ...params, kind }),
      })),
    });

  return (
    <Section
      title={t('history.title')}
      action={{ icon: Add, label: t('history.add'), onPress: chooseKind }}
      hint={checks?.length === 0 ? t('history.empty') : undefined}
    >
      {visibleItems.map((check) => (
        <CheckCard
          key={check.id}
          check={check}
          onPress={() => navigation.navigate('StatutoryCheck', { propertyId, checkId: check.id })}
        >
          {undecreedChecks?.some(({ id }) => id === check.id) && (
            <Text variant="caption" color="warning">
              {t('history.decreeOutstanding')}
            </Text>
          )}
        </CheckCard>
      ))}
      {showAllButton}
    </Section>
  );
}
