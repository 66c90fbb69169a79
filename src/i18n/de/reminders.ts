import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  stepDetail: 'Die nächste Stufe für jede überfällige Rechnung',
  due: '{{count}} fällig',
  send_one: '{{count}} Mahnung senden',
  send_other: '{{count}} Mahnungen senden',
  sendMessage:
    'Lesen Sie zuerst den neuesten Kontoauszug ein, damit Sie keine bezahlte Rechnung anmahnen.',
  dueSince: 'Fällig am {{date}}',
  lastStage: '{{stage}} am {{date}}',
  nextStageOn: 'Nächste Stufe ab {{date}}',
  noStageLeft: 'Keine weitere Stufe',
  authorityMissing: 'Die Anschrift der Behörde fehlt.',
  cautions: {
    billedTwice: 'Diese Arbeit wurde vielleicht doppelt berechnet.',
    undelivered: 'Das letzte Schreiben ist vielleicht nicht angekommen.',
    longOverdue: 'Seit über sechs Monaten fällig. Bezahlt, aber nicht erfasst?',
  },
  openInvoice: 'Rechnung öffnen',
  openLetter: 'Letztes Schreiben öffnen',
  void: 'Letztes Schreiben zurücknehmen',
  voidQuestion: 'Dieses Schreiben zurücknehmen?',
  voidMessage: 'Die Stufe wird wieder fällig, und eine noch wartende E-Mail wird zurückgezogen.',
  voidFeeMessage:
    'Die Stufe wird wieder fällig, die Mahngebühr wird storniert, und eine noch wartende E-Mail wird zurückgezogen.',
  emptyTitle: 'Nichts zu mahnen',
  emptyMessage: 'Offene Rechnungen stehen hier ab dem Tag nach ihrer Fälligkeit.',
};
