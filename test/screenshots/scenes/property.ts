import {
  defineScreen,
  defineSheet,
  defineState,
  fillField,
  press,
  waitForText,
  type Scene,
} from '../support/scene';

const visitScenes = [
  defineScreen(
    'Visit',
    [press('round:signAndFinish'), press('round:visit.invoice', 'switch')],
    [defineSheet('Signature', [press('round:visit.sign')])],
  ),
  defineScreen('Visit-noAccess', [press('records:values.visitOutcome.noAccess')]),
  defineScreen('Visit-partial', [press('records:values.visitOutcome.partial')]),
];

const houseFileScenes = [
  defineSheet('Property-menu', [press('common:more')]),
  defineScreen(
    'PropertyEditor',
    [press('common:more'), press('property:editProperty')],
    [defineSheet('PropertyEditor-choice', [press('records:fields.mainHeatSource')])],
  ),
  defineScreen('DefectEditor', [press('common:more'), press('defects:add')]),
  defineScreen(
    'DefectEditor-saved',
    [press(/korrodiert/)],
    [
      defineSheet('DefectEditor-delete', [
        press('common:more'),
        press('common:delete'),
        waitForText('property:deletion.defect'),
      ]),
    ],
  ),
  defineScreen('NewContact', [press('contacts:addContact')]),
  defineScreen('UnitEditor', [press('property:units.add')]),
  defineScreen(
    'InvoiceEditor',
    [press('documents:actions.newInvoice')],
    [
      defineSheet('InvoiceEditor-prices', [press('documents:prices.title')]),
      defineState('InvoiceEditor-item', [press('documents:invoice.addItem')]),
    ],
  ),
  defineScreen(
    'FormEditor',
    [
      press('documents:actions.newForm'),
      press('records:values.formTemplate.sepaMandate'),
      fillField(/^IBAN/, 'DE02 1203 0000 0000 2020 51'),
    ],
    [
      {
        name: 'FormEditor-reading',
        steps: [press('documents:form.read')],
        close: press('common:back'),
      },
    ],
  ),
];

const detectors = defineState(
  'Property-detectors',
  [press('property:tabs.detectors', 'tab')],
  [
    defineScreen(
      'DetectorEditor',
      [press(/^(?!Log|Ergebnis).*Hauswirtschaftsraum/)],
      [
        defineScreen('DetectorLogEditor', [press('detectors:log.add')]),
        defineSheet('DetectorEditor-delete', [press('common:more'), press('common:delete')]),
      ],
    ),
  ],
);

const energyLaw = defineState(
  'Property-energyLaw',
  [press('property:tabs.energyLaw', 'tab')],
  [defineScreen('EnergyLawEditor', [press(/§\s69/)])],
);

export const propertyScenes: Scene[] = [
  defineScreen(
    'Property',
    [press('round:nextStop'), waitForText('documents:file.onDevice')],
    [...visitScenes, ...houseFileScenes, detectors, energyLaw],
  ),
  defineScreen(
    'Property-block',
    [press(/Am Stadtpark 12/)],
    [
      defineScreen('Flats', [press('round:flats.title')]),
      defineState(
        'Property-blockDetectors',
        [press('property:tabs.detectors', 'tab')],
        [defineSheet('Property-allFine', [press('detectors:allFine.action')])],
      ),
    ],
  ),
];
