import type { ReactElement } from 'react';
import * as yup from 'yup';
import {
  Card,
  EditorScreen,
  FormNumberField,
  FormSection,
  pickSchema,
  Screen,
  Section,
  SummaryGrid,
  useFieldProps,
} from '../../components';
import { district as districtEntity } from '../../domain/entities/district';
import { FUELS } from '../../domain/entities/installation';
import { useRecord } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { updateFirm } from '../../services/firm/firmSettings';
import type { Session } from '../../services/session/session';

const lossSchema = yup.number().min(0).max(100).nullable().defined();
const schema = pickSchema(districtEntity.fields, [
  'coLimit_ppm',
  'lossUncertainty_pct',
  'dustUncertainty_pct',
  'coUncertainty_pct',
]).shape({
  lossByFuel: yup.object(Object.fromEntries(FUELS.map((fuel) => [fuel, lossSchema]))),
});

function saveLimits(
  session: Session,
  { lossByFuel, ...changes }: Partial<yup.InferType<typeof schema>>,
): Promise<void> {
  const lossLimits =
    lossByFuel &&
    FUELS.flatMap((fuel) => {
      const limit_pct = lossByFuel[fuel];
      return limit_pct == null ? [] : { fuel, limit_pct };
    });
  return updateFirm(session, { ...changes, lossLimits });
}

export function MeasurementLimitsScreen(): ReactElement {
  const { t } = useTranslation('firm');
  const { getValueLabel } = useRecordLabels();
  const getFieldProps = useFieldProps('district');
  const district = useRecord('district', useSession().user.districtId);
  if (!district) return <Screen title={t('limits.title')} isLoading />;

  const { coLimit_ppm, lossUncertainty_pct, dustUncertainty_pct, coUncertainty_pct } = district;
  const lossEntries = FUELS.map(
    (fuel) =>
      [fuel, district.lossLimits.find((limit) => limit.fuel === fuel)?.limit_pct ?? null] as const,
  );

  return (
    <EditorScreen
      title={t('limits.title')}
      draftKey="measurementLimits"
      schema={schema}
      baseValues={{
        coLimit_ppm,
        lossUncertainty_pct,
        dustUncertainty_pct,
        coUncertainty_pct,
        lossByFuel: Object.fromEntries(lossEntries),
      }}
      record={district}
      onSave={(_values, changes, session) => saveLimits(session, changes)}
    >
      <FormSection title={t('limits.general')} hint={t('limits.generalHint')}>
        <FormNumberField {...getFieldProps('coLimit_ppm')} unit="ppm" />
        <FormNumberField name="lossUncertainty_pct" label={t('limits.uncertainty')} unit="%" />
      </FormSection>
      <FormSection title={t('limits.solidFuel')} hint={t('limits.solidFuelHint')}>
        <FormNumberField {...getFieldProps('dustUncertainty_pct')} unit="%" />
        <FormNumberField {...getFieldProps('coUncertainty_pct')} unit="%" />
      </FormSection>
      <Section title={t('limits.loss')} hint={t('limits.lossHint')}>
        <Card>
          <SummaryGrid isStretching={false}>
            {FUELS.map((fuel) => (
              <FormNumberField
                key={fuel}
                name={`lossByFuel.${fuel}`}
                label={getValueLabel('fuel', fuel)}
                unit="%"
              />
            ))}
          </SummaryGrid>
        </Card>
      </Section>
    </EditorScreen>
  );
}
