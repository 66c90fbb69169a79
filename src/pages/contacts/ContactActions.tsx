import Call from 'iconsax-react-nativejs/dist/cjs/Call';
import Location from 'iconsax-react-nativejs/dist/cjs/Location';
import Message from 'iconsax-react-nativejs/dist/cjs/Message';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { IconButton, useToast } from '../../components';
import {
  buildContactLinks,
  type ContactAction,
  type ContactChannels,
  type MapLocation,
} from '../../domain/addresses/contactLinks';
import { usePlatform } from '../../hooks/usePlatform';
import { spacing } from '../../theme';

const ACTION_ICONS = { call: Call, email: Sms, text: Message, map: Location };
const ALL_ACTIONS: readonly ContactAction[] = ['call', 'email', 'text', 'map'];

interface ContactActionsProps {
  channels: ContactChannels | undefined;
  location: MapLocation;
  actions?: readonly ContactAction[];
  /** For list rows: an action without data is disabled instead of hidden, so columns line up. */
  isCompact?: boolean;
}

export function ContactActions({
  channels,
  location,
  actions = ALL_ACTIONS,
  isCompact,
}: ContactActionsProps): ReactElement {
  const { t } = useTranslation('contacts');
  const { links } = usePlatform();
  const { showError } = useToast();
  const urls = buildContactLinks(channels, location, Platform.OS);
  return (
    <View style={[styles.row, !isCompact && styles.spaced]}>
      {actions.map((action) => {
        const url = urls[action];
        if (!url && !isCompact) return null;
        return (
          <IconButton
            key={action}
            icon={ACTION_ICONS[action]}
            label={t(`actions.${action}`)}
            variant={isCompact ? 'plain' : 'accent'}
            isDisabled={!url}
            onPress={() => url && links.openUrl(url).catch(showError)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, spaced: { gap: spacing.sm } });
