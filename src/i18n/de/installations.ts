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
  extra: 'Nutzung',
  connected: 'Verbunden mit',
  technicalDataHint: 'Einmal erfasst, stehen die Daten auf jeder weiteren Bescheinigung.',
  noBufferHint: '0, wenn keiner vorhanden ist',
  schedule: {
    row: 'Anlage\u00a01 Nr.\u00a0{{number}} KÜO: {{work}}',
    sweep_one: '1 Kehrung im Jahr',
    sweep_other: '{{count}} Kehrungen im Jahr',
    inspection_one: 'Überprüfung jedes Jahr',
    inspection_other: 'Überprüfung alle {{count}} Jahre',
  },
  oldAppliance: {
    titles: {
      boiler: 'Altanlage (§\u00a025 der 1.\u00a0BImSchV)',
      roomHeater: 'Altanlage (§\u00a026 der 1.\u00a0BImSchV)',
      newHeater: 'Nachweis (§\u00a04 der 1.\u00a0BImSchV)',
    },
    deadlines: {
      boiler: 'Seit dem {{date}} muss die Anlage die Grenzwerte der Stufe 1 einhalten.',
      roomHeater: 'Die Anlage war bis zum {{date}} nachzurüsten oder außer Betrieb zu nehmen.',
    },
    ageUnknown:
      'Tragen Sie das Datum vom Typenschild ein. Ist es nicht feststellbar, galt die Frist {{date}}.',
    noGround: 'Keine Grundlage für den Weiterbetrieb',
    mayRun: 'Weiterbetrieb zulässig',
    proofMissing: 'Nachweis fehlt',
  },
  examples: {
    design: 'z. B. Holzvergaser oder Raumheizer mit Flachfeuerung',
    room: 'z. B. Keller',
    chimneyLocation: 'z. B. Nordgiebel',
    crossSection: 'z. B. Ø 130 mm',
  },
  validation: {
    decommissionedOn: 'Wählen Sie ein Datum nach der Inbetriebnahme.',
  },
};
