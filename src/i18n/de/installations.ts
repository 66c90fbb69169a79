import type { installations as english } from '../en/installations';

export const installations: typeof english = {
  sections: {
    fireplace: 'Feuerstätten',
    chimney: 'Schornsteine',
    connector: 'Verbindungsstücke',
    combustionAir: 'Verbrennungsluft',
  },
  newTitle: {
    fireplace: 'Neue Feuerstätte',
    chimney: 'Neuer Schornstein',
    connector: 'Neues Verbindungsstück',
    combustionAir: 'Neue Luftversorgung',
  },
  add: 'Anlage hinzufügen',
  empty: {
    title: 'Noch keine Anlagen',
    message: 'Beginnen Sie mit der Feuerstätte. Den Schornstein legen Sie im selben Formular an.',
  },
  onChimney: 'An {{names}}',
  serves: 'Für {{names}}',
  servesMany: 'Für {{total}} Feuerstätten',
  decommissioned: 'Stillgelegt',
  data: 'Daten',
  appliance: 'Gerät',
  features: 'Merkmale',
  placement: 'Standort und Anschluss',
  construction: 'Bauart',
  ratingPlate: 'Typenschild und Notizen',
  extra: 'Extra',
  connected: 'Verbunden mit',
  examples: {
    room: 'z. B. Keller',
    chimneyLocation: 'z. B. Nordgiebel',
    crossSection: 'z. B. Ø 130 mm',
  },
  validation: {
    decommissionedOn: 'Wählen Sie ein Datum nach der Inbetriebnahme.',
  },
};
