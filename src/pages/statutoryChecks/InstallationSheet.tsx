import type { ReactElement } from 'react';
import { FormNumberField, FormTextField, useFormValues } from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { requiredTextSchema } from '../../domain/entities/schemas';
import { moistureSchema } from '../../domain/entities/statutoryCheck';
import {
  getBanResult,
  listOpenDefects,
  MOISTURE_LIMIT_PCT,
} from '../../domain/statutoryChecks/checkFindings';
import { useTranslation } from '../../hooks/useTranslation';
import { useInstallationText } from '../installations/useInstallationText';
import type { CheckValues } from './checkForm';
import { useCheckMarks } from './useCheckMarks';
import { ValueSheet } from './ValueSheet';

export interface InstallationPrompt {
  subject: 'moisture' | 'ban';
  installation: EntityRecord<'installation'>;
}

interface InstallationSheetProps {
  prompt: InstallationPrompt;
  defects: readonly EntityRecord<'defect'>[];
  onClose(): void;
}

/** Asks for an installation's wood moisture, or for the reason why it must not be used. */
export function InstallationSheet({
  prompt: { subject, installation },
  defects,
  onClose,
}: InstallationSheetProps): ReactElement {
  const { t } = useTranslation(['statutoryChecks', 'records']);
  const { kind, moistures } = useFormValues<CheckValues>();
  const { setMoisture, setBanReason } = useCheckMarks();
  const { id } = installation;
  const sheet = { title: useInstallationText().getName(installation), onClose };

  if (subject === 'moisture') {
    return (
      <ValueSheet
        {...sheet}
        schema={moistureSchema}
        initialValue={moistures[id] ?? null}
        onSubmit={(moisture_pct) => setMoisture(id, moisture_pct)}
      >
        <FormNumberField
          name="value"
          label={t('records:fields.moisture_pct')}
          hint={t('editor.moistureHint', { limit: MOISTURE_LIMIT_PCT })}
          unit="%"
          autoFocus
        />
      </ValueSheet>
    );
  }
  const ban = getBanResult(kind);
  return (
    <ValueSheet
      {...sheet}
      schema={requiredTextSchema}
      initialValue={listOpenDefects(defects, id)[0]?.text ?? ''}
      submitLabel={t(`bans.${ban}.impose`)}
      onSubmit={(reason) => setBanReason(id, reason)}
    >
      <FormTextField
        name="value"
        label={t('records:fields.reason')}
        hint={t(`bans.${ban}.hint`)}
        isMultiline
        autoFocus
      />
    </ValueSheet>
  );
}
