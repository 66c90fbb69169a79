import type { ReactElement } from 'react';
import { FieldFrame, FormSection, FullRow, SegmentedControl, useToast } from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { updateInstallation } from '../../services/installations/installations';
import { useScheduleText } from './useScheduleText';

export const USAGE_FIELDS = ['usageIntensity', 'usageType'] as const;

/** A fireplace's extra section. Each choice is saved at once. */
export function UsageSection({
  installation,
}: {
  installation: EntityRecord<'installation'>;
}): ReactElement {
  const { t } = useTranslation('installations');
  const session = useSession();
  const { showError } = useToast();
  const { getFieldLabel, getOptions } = useRecordLabels();
  const scheduleText = useScheduleText(installation);

  return (
    <FormSection title={t('extra')} hint={scheduleText}>
      {USAGE_FIELDS.map((field) => {
        const label = getFieldLabel('installation', field);
        return (
          <FullRow key={field}>
            <FieldFrame label={label}>
              <SegmentedControl<string>
                label={label}
                options={getOptions(field)}
                value={installation[field]}
                onChange={(value) =>
                  void updateInstallation(session, installation, { [field]: value }).catch(
                    showError,
                  )
                }
              />
            </FieldFrame>
          </FullRow>
        );
      })}
    </FormSection>
  );
}
