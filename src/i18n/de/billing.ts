import type { billing as english } from '../en/billing';

export const billing: typeof english = {
  stepDetail: 'Rechnungen für alle Arbeiten, die noch keine haben',
  unbilled: '{{count}} zu berechnen',
  issue_one: '{{count}} Rechnung ausstellen',
  issue_other: '{{count}} Rechnungen ausstellen',
  issueMessage:
    'Zusammen {{total}}: {{mailCount}} per E-Mail, {{printCount}} zum Drucken. Eine ausgestellte Rechnung lässt sich nicht mehr ändern.',
  byEmail: 'E-Mail',
  byPost: 'Post',
  item: '{{quantity}} × {{text}} zu {{price}}',
  edit: 'Rechnung bearbeiten',
  saveForRun: 'Für den Lauf speichern',
  unpriced: 'Ohne Preis und nicht berechnet: {{tasks}}',
  problems: {
    recipientMissing: 'Name oder Anschrift des Empfängers fehlt.',
    priceMissing: 'Die Preisliste hat keinen Preis für diese Arbeit.',
    quantityMissing: 'Die Länge des Schornsteins fehlt.',
    cashDraft: 'Der Entwurf ist eine Barrechnung. Stellen Sie sie einzeln aus.',
    draftUnusable: 'Die Rechnung lässt sich so nicht ausstellen. Bitte öffnen Sie sie.',
  },
  cautions: {
    hasOtherInvoice: 'Zu diesem Besuch gibt es eine andere oder eine stornierte Rechnung.',
    colleagueDraft: 'Ein Kollege hat diese Rechnung begonnen.',
    visitUnderWay: 'Der Besuch ist noch nicht abgeschlossen.',
    oldWork: 'Älter als sechs Monate. Schon anderswo berechnet?',
  },
  waive: 'Nicht berechnen',
  waiveUnselected: '{{count}} ohne Haken nicht berechnen',
  waiveQuestion_one: '{{count}} Besuch nicht berechnen?',
  waiveQuestion_other: '{{count}} Besuche nicht berechnen?',
  waiveMessage:
    'Die Arbeiten werden nicht mehr vorgeschlagen. Unter „Nicht berechnet“ lässt sich das zurücknehmen.',
  waived: 'Steht jetzt unter „Nicht berechnet“',
  emptyTitle: 'Nichts mehr zu berechnen',
  emptyMessage: 'Hier stehen Arbeiten, die nicht vor Ort berechnet wurden.',
  waivers: {
    title: 'Nicht berechnet',
    decidedOn: 'Entschieden am {{date}}',
    undo: '{{address}} doch berechnen',
    undone: 'Steht wieder im Rechnungslauf',
    emptyTitle: 'Auf nichts verzichtet',
    emptyMessage: 'Hier stehen Arbeiten, die Sie nicht berechnen wollen.',
  },
};
