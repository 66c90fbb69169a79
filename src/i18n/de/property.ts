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
    property:
      'Kontakte, Termine, Anlagen, Messungen, Fotos und Entwürfe werden für alle mit gelöscht.',
    unit: 'Ihre Kontakte, Anlagen und Melder bleiben bei der Liegenschaft.',
    contact: 'Ausgestellte Rechnungen und unterschriebene Formulare behalten den Namen.',
    defect: 'Löschen Sie nur irrtümlich erfasste Mängel. Behobene Mängel schließen Sie ab.',
    detector:
      'Sein Wartungsprotokoll wird mit gelöscht. Um es zu behalten, tragen Sie einen Austausch ein.',
    detectorLog: 'Die Fälligkeit ergibt sich dann aus den übrigen Einträgen.',
    energyLawCheck: 'Der Punkt gilt dann als nicht geprüft.',
    installation:
      'Ihre Messungen und Fotos werden mit gelöscht. Um sie zu behalten, tragen Sie stattdessen die Stilllegung ein.',
  },
};
