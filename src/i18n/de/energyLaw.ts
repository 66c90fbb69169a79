import type { energyLaw as english } from '../en/energyLaw';

export const energyLaw: typeof english = {
  checklist: 'Prüfpunkte',
  buildingData: 'Gebäudedaten',
  legalBasis:
    'Prüfungen nach § 97 GModG. Die Hinweise beruhen auf den erfassten Daten; die Entscheidung treffen Sie.',
  notChecked: 'Noch nicht geprüft',
  progress: '{{done}} von {{total}} Punkten geprüft',
  name: 'Prüfung „{{item}}“',
  markAs: '„{{status}}“ eintragen',
  checkedOn: 'Geprüft am {{date}}',
  dueBy: 'Frist bis {{date}}',
  overdueSince: 'Frist am {{date}} abgelaufen',
  deadlineBeforeCheck: 'Die Frist liegt vor der Prüfung.',
  items: {
    pipeInsulation: {
      paragraph: '§ 69 GModG',
      rule: 'Zugängliche Leitungen für Heizung und Warmwasser in unbeheizten Räumen sind gedämmt.',
    },
    controls: {
      paragraph: '§ 61 GModG',
      rule: 'Die Zentralheizung wird nach Zeit und Außentemperatur geregelt.',
    },
    supplierConfirmation: {
      paragraph: '§§ 43, 96 Abs. 5 GModG',
      rule: 'Bei einer neuen Gas-, Öl- oder Flüssiggasheizung im Bestand bestätigt der Lieferant den Bio- oder Wasserstoffanteil.',
    },
    noWorsening: {
      paragraph: '§ 57 Abs. 1 GModG',
      rule: 'Eine neue Anlage verschlechtert die energetische Qualität des Gebäudes nicht.',
    },
    solidBiomass: {
      paragraph: '§ 45 GModG',
      rule: 'Eine neue Anlage für feste Biomasse erfüllt die Anforderungen.',
    },
  },
  hints: {
    ownerExempt:
      'Der Eigentümer bewohnte dieses Ein- oder Zweifamilienhaus am {{date}}. Die Pflicht trifft erst den nächsten Eigentümer.',
    newOwner: 'Eigentümerwechsel am {{date}}: Die Leitungen sind bis {{deadline}} zu dämmen.',
    dwellingCountMissing:
      'Der Eigentümer ist möglicherweise befreit. Tragen Sie in den Gebäudedaten die Zahl der Wohnungen ein.',
    controlsRequired:
      'Diese Zentralheizung muss nach Zeit und Außentemperatur geregelt sein. Nachzurüsten war bis {{date}}.',
    noCentralHeating: 'Es ist keine Zentralheizung erfasst.',
    fuelShare:
      'Eine Gas- oder Ölheizung wurde nach dem {{date}} eingebaut. Im Bestand braucht sie ab {{year}} einen Bio- oder Wasserstoffanteil von {{percent}} %.',
    applianceDataMissing:
      'Ob dies gilt, zeigt sich, sobald Brennstoff und Inbetriebnahme jeder Feuerstätte erfasst sind.',
    noNewFossilHeating: 'Nach dem {{date}} wurde keine Gas- oder Ölheizung eingebaut.',
    newSystem: 'Prüfen Sie die neue Anlage, in Betrieb seit {{date}}.',
    noBiomass: 'Keine Feuerstätte nutzt feste Biomasse.',
  },
  heatingCheck: {
    title: 'Heizungsprüfung, § 60b GModG',
    due: 'Weisen Sie den Eigentümer darauf hin, dass die Heizung bis {{date}} zu prüfen ist.',
    dateMissing:
      'Weisen Sie den Eigentümer auf die Heizungsprüfung hin. Die Frist hängt vom Einbaudatum ab, das nicht erfasst ist.',
  },
};
