import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  Button,
  ButtonRow,
  ListCard,
  useAction,
  useToast,
  type Action,
  type Status,
} from '../../components';
import { findUndecreedUnitId, type AuditFinding } from '../../database/queries/audit';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import type { HouseCheck } from '../../domain/audit/audit';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { usePropertyRecords, useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { updateContact } from '../../services/contacts/contacts';
import { useInstallationText } from '../installations/useInstallationText';

interface GapProps {
  finding: AuditFinding;
}

/** A finding that is mended in the records, without a letter. */
export function RecordGapCard({
  check,
  finding,
}: GapProps & { check: HouseCheck }): ReactElement | null {
  switch (check) {
    case 'lateSurvey':
      return <LateSurveyCard finding={finding} />;
    case 'missingDecree':
      return <MissingDecreeCard finding={finding} />;
    case 'missingOwner':
      return <MissingOwnerCard finding={finding} />;
    case 'oldAppliance':
      return <UndatedApplianceCard finding={finding} />;
    default:
      return null;
  }
}

function GapCard({
  finding,
  fixes,
  ...texts
}: GapProps & { detail: string; status?: Status; fixes: Action[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListCard
      {...texts}
      title={formatStreetLine(finding)}
      onPress={() => navigation.navigate('Property', { propertyId: finding.propertyId })}
      footer={
        fixes.length > 0 && (
          <ButtonRow>
            {fixes.map((fix) => (
              <Button key={fix.label} isCompact variant="secondary" {...fix} />
            ))}
          </ButtonRow>
        )
      }
    />
  );
}

function LateSurveyCard({ finding }: GapProps): ReactElement {
  const { t } = useTranslation('audit', { keyPrefix: 'gaps' });
  const { formatDate } = useFormat();
  const { navigate } = useNavigation();
  const userId = useSession().user.id;
  const { propertyId, date } = finding;
  const appointment = usePropertyRecords('appointment', propertyId)?.find(
    ({ status, tasks }) => status === 'planned' && tasks.includes('survey'),
  );
  const planSurvey = (): void =>
    navigate('AppointmentEditor', { propertyId, userId, tasks: ['survey'] });
  return (
    <GapCard
      finding={finding}
      detail={date ? t('lastSurvey', { date: formatDate(date) }) : t('noSurvey')}
      status={
        appointment && {
          label: t('plannedFor', { date: formatDate(appointment.start) }),
          tone: 'accent',
        }
      }
      fixes={appointment ? [] : [{ label: t('planSurvey'), onPress: planSurvey }]}
    />
  );
}

function MissingDecreeCard({ finding }: GapProps): ReactElement {
  const { t } = useTranslation('audit', { keyPrefix: 'gaps' });
  const { formatDate } = useFormat();
  const { navigate } = useNavigation();
  const { propertyId, sourceId: checkId, date } = finding;
  const { db } = useSession().store;
  const today = useToday();
  const openEditor = useAction(async (origin?: 'entered') => {
    const unitId = await findUndecreedUnitId(db, propertyId, today);
    navigate('DecreeEditor', { propertyId, unitId, origin });
  });

  if (checkId && date) {
    const openCheck = (): void => navigate('StatutoryCheck', { propertyId, checkId });
    return (
      <GapCard
        finding={finding}
        detail={t('decreeOutstanding', { date: formatDate(date) })}
        fixes={[{ label: t('issueDecree'), onPress: openCheck }]}
      />
    );
  }
  return (
    <GapCard
      finding={finding}
      detail={t('noDecree')}
      fixes={[
        { label: t('issueDecree'), onPress: () => openEditor() },
        { label: t('enterDecree'), onPress: () => openEditor('entered') },
      ]}
    />
  );
}

function MissingOwnerCard({ finding }: GapProps): ReactElement {
  const { t } = useTranslation('audit', { keyPrefix: 'gaps' });
  const { navigate } = useNavigation();
  const { showToast } = useToast();
  const session = useSession();
  const { propertyId } = finding;
  const [operator, otherOperator] = (usePropertyRecords('contact', propertyId) ?? []).filter(
    ({ role, unitId }) => role === 'operator' && unitId === null,
  );
  const makeOwner = useAction(async (contactId: string, name: string) => {
    await updateContact(session, contactId, { role: 'owner' });
    showToast(t('madeOwner', { name }));
  });

  const fixes: Action[] = [
    { label: t('addOwner'), onPress: () => navigate('NewContact', { propertyId, role: 'owner' }) },
  ];
  if (operator && !otherOperator) {
    fixes.unshift({
      label: t('operatorIsOwner'),
      onPress: () => makeOwner(operator.id, operator.name),
    });
  }
  return (
    <GapCard
      finding={finding}
      detail={operator ? t('operator', { name: operator.name }) : t('noOwner')}
      fixes={fixes}
    />
  );
}

function UndatedApplianceCard({ finding }: GapProps): ReactElement {
  const { t } = useTranslation('audit', { keyPrefix: 'gaps' });
  const { navigate } = useNavigation();
  const { getName } = useInstallationText();
  const { propertyId, sourceId } = finding;
  const appliance = useRecord('installation', sourceId);
  const enterDate = (): void =>
    navigate('InstallationEditor', { propertyId, installationId: sourceId ?? undefined });
  return (
    <GapCard
      finding={finding}
      detail={joinDetails([appliance && getName(appliance), appliance?.location])}
      status={{ label: t('ageUnknown'), tone: 'warning' }}
      fixes={[{ label: t('enterDate'), onPress: enterDate }]}
    />
  );
}
