import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '../../components';
import {
  formatAddress,
  formatCityLine,
  formatStreetLine,
} from '../../domain/addresses/addressFormat';
import type { ContactChannels, MapLocation } from '../../domain/addresses/contactLinks';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles, sizes, spacing } from '../../theme';
import { ContactActions } from './ContactActions';

interface AddressFooterProps {
  channels: ContactChannels;
  location: MapLocation;
  /** False where the card's title shows the street. */
  hasStreetLine: boolean;
  onPressAddress(): void;
}

/** The footer of a list card: the address, and the buttons to call, e-mail, text and map. */
export function AddressFooter({
  channels,
  location,
  hasStreetLine,
  onPressAddress,
}: AddressFooterProps): ReactElement {
  const { t } = useTranslation('contacts');
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <Touchable
        aria-label={t('addressButton', { address: formatAddress(location) })}
        onPress={onPressAddress}
        style={styles.address}
      >
        <Text variant="detail" color="secondaryText">
          {hasStreetLine && `${formatStreetLine(location)}\n`}
          {formatCityLine(location)}
        </Text>
      </Touchable>
      <ContactActions isCompact channels={channels} location={location} />
    </View>
  );
}

const useStyles = createStyles(({ colors, scale }) => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  address: {
    // Takes the free space of a shared line. On their own line, the actions spread out.
    flexGrow: 1000,
    flexBasis: 105 * scale,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
}));
