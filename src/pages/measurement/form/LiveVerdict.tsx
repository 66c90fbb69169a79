import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../../components';
import { APPLIANCE_FACTS } from '../../../domain/measurement/appliedLimits';
import { getRepeatDate } from '../../../domain/measurement/assess';
import type { MeasurementType } from '../../../domain/measurement/checkItems';
import { describeOutcome, listStatements } from '../../../domain/measurement/describeMeasurement';
import type { EntryEvaluation } from '../../../domain/measurement/evaluateEntry';
import { useFormat } from '../../../hooks/useFormat';
import { usePlatform } from '../../../hooks/usePlatform';
import { useTranslation } from '../../../hooks/useTranslation';
import { VerdictBanner } from '../VerdictBanner';

const INSTALLATION_FIELDS: readonly string[] = [...APPLIANCE_FACTS, 'fuel'];

interface LiveVerdictProps {
  type: MeasurementType;
  evaluation: EntryEvaluation;
  propertyId: string;
  installationId: string | undefined;
  /** Defaults to now. */
  takenAt: string | undefined;
}

export function LiveVerdict({
  type,
  evaluation,
  propertyId,
  installationId,
  takenAt,
}: LiveVerdictProps): ReactElement {
  const { t } = useTranslation('measurement');
  const { language } = useFormat();
  const { clock } = usePlatform();
  const navigation = useNavigation();
  const { assessment, isBlocked } = evaluation;
  if (isBlocked) return <Banner tone="warning" message={t('form.fixValues')} />;

  const repeatDate = getRepeatDate(assessment, takenAt ?? clock.getNow().toISOString());
  const lacksFacts = assessment.missingInputs.some((name) => INSTALLATION_FIELDS.includes(name));
  return (
    <VerdictBanner
      verdict={assessment.verdict}
      outcome={describeOutcome(assessment.verdict, type, language)}
      statements={listStatements(assessment, repeatDate, language)}
      action={
        installationId && lacksFacts
          ? {
              label: t('form.editAppliance'),
              onPress: () =>
                navigation.navigate('InstallationEditor', { propertyId, installationId }),
            }
          : undefined
      }
    />
  );
}
