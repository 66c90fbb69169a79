import { useState, type ReactElement } from 'react';
import { Button, OptionRow, Sheet, TextField, useAction } from '../../components';
import { listOutsideFirms } from '../../database/queries/decrees';
import { PROOF_DEADLINE_DAYS } from '../../domain/decrees/decreedWork';
import type { EntityRecord } from '../../domain/entities/registry';
import { LIMITS } from '../../domain/limits';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { updateProperty } from '../../services/property/properties';

const OFFERED_FIRM_COUNT = 4;

interface OutsideFirmSheetProps {
  property: EntityRecord<'property'>;
  onClose(): void;
}

/** Marks a house as another firm's. A firm that already works in the district takes one tap. */
export function OutsideFirmSheet({ property, onClose }: OutsideFirmSheetProps): ReactElement {
  const { t } = useTranslation(['decrees', 'common']);
  const session = useSession();
  const knownFirms = useLocalQuery(listOutsideFirms)?.slice(0, OFFERED_FIRM_COUNT) ?? [];
  const [name, setName] = useState(property.outsideFirm ?? '');
  const saveFirm = useAction(async (outsideFirm: string | null) => {
    await updateProperty(session, property.id, { outsideFirm });
    onClose();
  });

  return (
    <Sheet
      isVisible
      title={t('outsideFirm.label')}
      onClose={onClose}
      footer={<Button label={t('common:save')} onPress={() => saveFirm(name.trim() || null)} />}
    >
      <TextField
        label={t('outsideFirm.name')}
        hint={t('outsideFirm.hint', { days: PROOF_DEADLINE_DAYS })}
        kind="name"
        maxLength={LIMITS.shortTextLength}
        value={name}
        onChange={setName}
      />
      {[...knownFirms, null]
        .filter((firm) => firm !== property.outsideFirm)
        .map((firm) => (
          <OptionRow
            key={firm ?? ''}
            role="button"
            label={firm ?? t('outsideFirm.reset')}
            onPress={() => saveFirm(firm)}
          />
        ))}
    </Sheet>
  );
}
