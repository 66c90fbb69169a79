import Call from 'iconsax-react-nativejs/dist/cjs/Call';
import Location from 'iconsax-react-nativejs/dist/cjs/Location';
import Message from 'iconsax-react-nativejs/dist/cjs/Message';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { IconButton, useAction, useActionSheet } from '../../components';
import {
  buildEmailLink,
  buildMapLink,
  buildPhoneLink,
  listActionNumbers,
  type ContactAction,
  type ContactChannels,
  type MapLocation,
  type PhoneAction,
} from '../../domain/addresses/contactLinks';
import { usePlatform } from '../../hooks/usePlatform';
import { useTranslation } from '../../hooks/useTranslation';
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
  const chooseAction = useActionSheet();
  const numbers = listActionNumbers(channels);
  const email = channels?.email?.trim() ?? '';
  const isAvailable = {
    call: numbers.call.length > 0,
    text: numbers.text.length > 0,
    email: email !== '',
    map: true,
  };

  function chooseNumber(action: PhoneAction): Promise<void> | undefined {
    const choices = numbers[action].map((number) => ({
      icon: ACTION_ICONS[action],
      label: number,
      onPress: () => links.openUrl(buildPhoneLink(action, number)),
    }));
    if (choices.length === 1) return choices[0]?.onPress();
    // The notes in a field say whose number it is, and when to use it.
    const notes = [channels?.phone, channels?.mobile].filter((text) => /[a-z]/i.test(text ?? ''));
    return chooseAction({
      title: t(`actions.${action}`),
      message: notes.join('\n'),
      actions: choices,
    });
  }

  const openLink = useAction((action: ContactAction) => {
    if (action === 'map') return links.openUrl(buildMapLink(location, Platform.OS));
    return action === 'email' ? links.openUrl(buildEmailLink(email)) : chooseNumber(action);
  });
  return (
    <View style={isCompact ? styles.spread : styles.spaced}>
      {actions
        .filter((action) => isCompact || isAvailable[action])
        .map((action) => (
          <IconButton
            key={action}
            icon={ACTION_ICONS[action]}
            label={t(`actions.${action}`)}
            variant={isCompact ? 'plain' : 'accent'}
            isDisabled={!isAvailable[action]}
            onPress={() => openLink(action)}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  spread: { flexDirection: 'row', flexGrow: 1, justifyContent: 'space-around' },
  spaced: { flexDirection: 'row', gap: spacing.sm },
});
