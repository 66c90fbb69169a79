import type { contacts as english } from '../en/contacts';

export const contacts: typeof english = {
  title: 'Kontakte',
  searchLabel: 'Kontakte durchsuchen',
  searchPlaceholder: 'Straße, Name oder Kundennr.',
  filter: {
    label: 'Anzeigen',
    property: 'Liegenschaft',
    operator: 'Betreiber',
  },
  customerNo: 'Nr.\u00a0{{customerNo}}',
  actions: {
    call: 'Anrufen',
    email: 'E-Mail schreiben',
    text: 'SMS schreiben',
    map: 'Karte öffnen',
  },
  addressButton: 'Adresse: {{address}}',
  noResult: {
    title: 'Keine Treffer',
    employee: 'Prüfen Sie die Schreibweise. Sie finden nur die Ihnen zugewiesenen Liegenschaften.',
    master: 'Prüfen Sie die Schreibweise oder legen Sie die Liegenschaft an.',
  },
  noProperties: {
    title: 'Noch keine Kontakte',
    employee: 'Lassen Sie sich vom Meister Liegenschaften zuweisen oder legen Sie eine an.',
    master:
      'Legen Sie eine Liegenschaft an oder importieren Sie Ihre Kundenliste in den Einstellungen.',
  },
  newProperty: 'Neue Liegenschaft',
  newContact: 'Neuer Kontakt',
  addContact: 'Neuer Kontakt',
  addOperator: 'Betreiber anlegen',
  noContacts: 'Noch niemand erfasst.',
  onlyInFlats: 'Alle Kontakte stehen bei ihren Wohnungen.',
  addressDetail: 'Adressdetails',
  address: 'Adresse',
  person: 'Name und Rolle',
  channels: 'Erreichbarkeit',
  postalAddress: 'Postanschrift',
  postalAddressHint: 'Nur wenn sie von {{address}} abweicht.',
  defaultCountry: 'Deutschland',
  duplicateAddress: 'Unter dieser Adresse gibt es schon eine Liegenschaft.',
  validation: {
    postcode: 'Geben Sie fünf Ziffern ein oder nennen Sie das Land.',
    phone: 'Geben Sie eine Telefonnummer ein.',
    name: 'Geben Sie einen Nachnamen oder eine Firma ein.',
    street: 'Geben Sie die Straße zu dieser Anschrift ein.',
  },
};
