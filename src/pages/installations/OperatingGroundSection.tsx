import type { ReactElement } from 'react';
import { Banner, Card, ChoiceField, Section } from '../../components';
import {
  assessOldAppliance,
  GROUND_PARAGRAPHS,
  listSelectableGrounds,
  type AgeFacts,
  type OldApplianceStatus,
  type OperatingGround,
} from '../../domain/installations/oldAppliances';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';

interface OperatingGroundSectionProps {
  facts: AgeFacts;
  onChange(ground: OperatingGround | null): void;
}

/** Shows an old solid-fuel appliance's deadline, and asks on which ground it may run. */
export function OperatingGroundSection({
  facts,
  onChange,
}: OperatingGroundSectionProps): ReactElement | null {
  const { t } = useTranslation('installations');
  const { getFieldLabel, getValueLabel } = useRecordLabels();
  const status = assessOldAppliance(facts);
  const options = listSelectableGrounds(facts).map((ground) => ({
    value: ground,
    label: getValueLabel('operatingGround', ground),
    detail: status ? GROUND_PARAGRAPHS[ground] : undefined,
  }));
  if (options.length === 0) return null;

  return (
    <Section title={t(`oldAppliance.titles.${status?.rule ?? 'newHeater'}`)}>
      {status && <DeadlineBanner status={status} />}
      {!status?.isGroundImplied && (
        <Card>
          <ChoiceField<OperatingGround>
            label={getFieldLabel('installation', 'operatingGround')}
            options={options}
            value={facts.operatingGround}
            onChange={onChange}
            onClear={() => onChange(null)}
          />
        </Card>
      )}
    </Section>
  );
}

function DeadlineBanner({ status }: { status: OldApplianceStatus }): ReactElement {
  const { t } = useTranslation('installations');
  const { formatDate } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const { rule, ground, isAgeKnown } = status;
  const date = formatDate(status.deadline);

  if (ground) {
    const message = `${getValueLabel('operatingGround', ground)} (${GROUND_PARAGRAPHS[ground]})`;
    return <Banner tone="good" title={t('oldAppliance.mayRun')} message={message} />;
  }
  if (!isAgeKnown) return <Banner message={t('oldAppliance.ageUnknown', { date })} />;
  return (
    <Banner
      tone="bad"
      title={t('oldAppliance.noGround')}
      message={t(`oldAppliance.deadlines.${rule}`, { date })}
    />
  );
}
