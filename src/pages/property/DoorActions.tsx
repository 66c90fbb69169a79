import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'iconsax-react-nativejs/dist/cjs/ReceiptText';
import Speedometer from 'iconsax-react-nativejs/dist/cjs/Speedometer';
import { memo, useContext, type ReactElement } from 'react';
import { Button, ButtonRow, ColumnWidthContext } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';

interface DoorActionsProps {
  propertyId: string;
  appointmentId?: string;
  /** The slider is then the screen's main action. */
  isBesideSlider: boolean;
}

export const DoorActions = memo(function DoorActions({
  propertyId,
  appointmentId,
  isBesideSlider,
}: DoorActionsProps): ReactElement {
  const { t } = useTranslation('property');
  const navigation = useNavigation();
  const isCompact = useContext(ColumnWidthContext) === null;
  const params = { propertyId, appointmentId };
  return (
    <ButtonRow>
      <Button
        isCompact={isCompact}
        variant={isBesideSlider ? 'secondary' : 'main'}
        icon={Speedometer}
        label={t('measure')}
        onPress={() => navigation.navigate('Measurement', params)}
      />
      <Button
        isCompact={isCompact}
        variant="secondary"
        icon={ReceiptText}
        label={t('invoice')}
        onPress={() => navigation.navigate('InvoiceEditor', params)}
      />
    </ButtonRow>
  );
});
