import type { Recipient } from '../../domain/documents/parties';
import type { Locale } from './locale';

/** A letter that stores no greeting, as those of version 1.0, gets the general one. */
export function formatGreeting({ t }: Locale, recipient: Recipient | null): string {
  const greeting = recipient?.greeting;
  if (!greeting?.name) return t('frame.greeting');
  return t(`frame.greetings.${greeting.form}`, { name: greeting.name });
}
