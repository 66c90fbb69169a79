import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import { useState, type ReactElement } from 'react';
import { Button, Card, ChoiceField, FlameIcon, FullScreenModal, Stack } from '../../../components';
import type { PropertyFile } from '../../../database/queries/propertyFile';
import type { EntityRecord } from '../../../domain/entities/registry';
import { useTranslation } from '../../../hooks/useTranslation';
import { InstallationForm } from '../../installations/InstallationForm';
import { useApplianceText } from '../useApplianceText';

interface ApplianceSectionProps {
  file: PropertyFile;
  appliances: EntityRecord<'installation'>[];
  selectedId: string | null;
  onSelect(installationId: string): void;
}

export function ApplianceSection({
  file,
  appliances,
  selectedId,
  onSelect,
}: ApplianceSectionProps): ReactElement {
  const { t } = useTranslation('measurement');
  const describeAppliance = useApplianceText(file.units);
  const [isAdding, setIsAdding] = useState(false);
  const options = appliances.map((appliance) => ({
    value: appliance.id,
    ...describeAppliance(appliance),
  }));
  const stopAdding = (): void => setIsAdding(false);

  return (
    <Card>
      <Stack>
        {options.length > 0 && (
          <ChoiceField
            icon={FlameIcon}
            label={t('form.appliance')}
            options={options}
            value={selectedId}
            onChange={onSelect}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          icon={Add}
          label={t('form.addAppliance')}
          onPress={() => setIsAdding(true)}
        />
      </Stack>
      <FullScreenModal isVisible={isAdding} label={t('form.addAppliance')} onClose={stopAdding}>
        <InstallationForm
          propertyId={file.property.id}
          kind="fireplace"
          onBack={stopAdding}
          onSaved={({ id }) => {
            onSelect(id);
            stopAdding();
          }}
        />
      </FullScreenModal>
    </Card>
  );
}
