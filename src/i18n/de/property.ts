import type { property as english } from '../en/property';

export const property: typeof english = {
  title: 'Liegenschaft',
  tabs: {
    label: 'Bereiche der Liegenschaft',
    houseFile: 'Hausakte',
    installations: 'Anlagen',
    measurement: 'Messung',
    detectors: 'Melder',
    energyLaw: 'Energierecht',
  },
  shortTabs: {
    houseFile: 'Haus',
    installations: 'Anlagen',
    measurement: 'Messung',
    detectors: 'Melder',
    energyLaw: 'Energie',
  },
  measure: 'Messen',
  invoice: 'Rechnung',
  editProperty: 'Liegenschaft bearbeiten',
  editAddress: 'Adresse bearbeiten',
  newAppointment: 'Neuer Termin',
  notAssignedMessage: 'Wenden Sie sich an Ihren Meister, wenn Sie hier arbeiten sollen.',
  deletedRecord: {
    title: 'Diesen Eintrag gibt es nicht mehr',
    message: 'Gehen Sie zurück und wählen Sie einen anderen.',
  },
  accessNotesPlaceholder: 'Schlüssel, Hund, Weg aufs Dach …',
  administration: 'Büro',
  assignmentHint: 'Geplante Termine wechseln mit der Liegenschaft.',
  building: 'Gebäude',
  buildingHint: 'Die Hinweise zum Energierecht nutzen diese Angaben.',
  units: {
    title: 'Wohnungen',
    add: 'Neue Wohnung',
    newTitle: 'Neue Wohnung',
    empty: 'Keine Wohnungen erfasst.',
    firstLabel: 'Wohnung 1',
    wholeHouse: 'Ganzes Haus',
    count: 'Zahl der Wohnungen',
    countHint: 'Weitere Wohnungen werden fortlaufend nummeriert.',
  },
  deletion: {
    title: '{{name}} löschen?',
    title_defect: 'Mangel löschen?',
    title_detector: 'Melder löschen?',
    title_detectorLog: 'Eintrag löschen?',
    title_energyLawCheck: 'Prüfung löschen?',
    property: 'Die ganze Hausakte wird für alle gelöscht.',
    announcedProperty:
      'Die ganze Hausakte wird für alle gelöscht. Dem Kunden ist ein Termin angekündigt, und er erhält keine Absage. Sagen Sie den Termin zuerst ab, um ihn zu informieren.',
    unit: 'Kontakte, Anlagen und Melder der Wohnung bleiben bei der Liegenschaft.',
    contact: 'Ausgestellte Rechnungen und unterschriebene Formulare behalten den Namen.',
    defect: 'Löschen Sie nur irrtümlich erfasste Mängel. Beseitigte markieren Sie als behoben.',
    detector:
      'Das Wartungsprotokoll wird mitgelöscht. Um es zu behalten, tragen Sie einen Austausch ein.',
    detectorLog: 'Die Fälligkeit ergibt sich dann aus den übrigen Einträgen.',
    energyLawCheck: 'Der Punkt gilt dann als nicht geprüft.',
    installation:
      'Wurde die Anlage abgebaut oder stillgelegt, tragen Sie stattdessen die Stilllegung ein.',
  },
};
