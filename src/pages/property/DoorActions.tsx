import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'iconsax-react-nativejs/dist/cjs/ReceiptText';
import Speedometer from 'iconsax-react-nativejs/dist/cjs/Speedometer';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, useIsNarrow, useLayout } from '../../components';

interface DoorActionsProps {
  propertyId: string;
  appointmentId?: string;
}

export const DoorActions = memo(function DoorActions({
  propertyId,
  appointmentId,
}: DoorActionsProps): ReactElement {
  const { t } = useTranslation('property');
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { isWide } = useLayout();
  const isCompact = !isWide;
  const params = { propertyId, appointmentId };
  return (
    <ButtonRow>
      <Button
        isCompact={isCompact}
        icon={isNarrow ? undefined : Speedometer}
        label={t('measure')}
        onPress={() => navigation.navigate('Measurement', params)}
      />
      <Button
        isCompact={isCompact}
        variant="secondary"
        icon={isNarrow ? undefined : ReceiptText}
        label={t('invoice')}
        onPress={() => navigation.navigate('InvoiceEditor', params)}
      />
    </ButtonRow>
  );
});
