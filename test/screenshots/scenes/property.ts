import {
  defineScreen,
  defineSheet,
  defineState,
  fillField,
  pressControl,
  waitForText,
  type Scene,
} from '../support/scene';

const visitScenes = [
  defineScreen('Visit-noAccess', [pressControl('records:values.visitOutcome.noAccess')]),
  defineScreen('Visit-partial', [pressControl('records:values.visitOutcome.partial')]),
  defineScreen(
    'Visit',
    [pressControl('visits:signAndFinish'), pressControl('visits:visit.invoice', 'switch')],
    [defineSheet('Signature', [pressControl('visits:visit.sign')])],
  ),
];

const houseFileScenes = [
  defineSheet('Property-menu', [pressControl('common:more')]),
  defineScreen(
    'PropertyEditor',
    [pressControl('common:more'), pressControl('property:editProperty')],
    [defineSheet('PropertyEditor-choice', [pressControl('records:fields.mainHeatSource')])],
  ),
  defineScreen('DefectEditor', [pressControl('common:more'), pressControl('defects:add')]),
  defineScreen(
    'DefectEditor-saved',
    [pressControl(/korrodiert/)],
    [
      defineSheet('DefectEditor-delete', [
        pressControl('common:more'),
        pressControl('common:delete'),
        waitForText('property:deletion.defect'),
      ]),
    ],
  ),
  defineScreen('NewContact', [pressControl('contacts:addContact')]),
  defineScreen('UnitEditor', [pressControl('property:units.add')]),
  defineScreen(
    'InvoiceEditor',
    [pressControl('documents:actions.newInvoice')],
    [
      defineSheet('InvoiceEditor-prices', [pressControl('firm:prices.title')]),
      defineState('InvoiceEditor-item', [pressControl('invoices:addItem')]),
    ],
  ),
  defineScreen(
    'FormEditor',
    [
      pressControl('documents:actions.newForm'),
      pressControl('records:values.formTemplate.sepaMandate'),
      fillField(/^IBAN/, 'DE02 1203 0000 0000 2020 51'),
    ],
    [
      {
        name: 'FormEditor-reading',
        steps: [pressControl('forms:read')],
        close: pressControl('common:back'),
      },
    ],
  ),
];

const detectors = defineState(
  'Property-detectors',
  [pressControl('property:tabs.detectors', 'tab')],
  [
    defineScreen(
      'DetectorEditor',
      [pressControl(/^(?!Log|Ergebnis).*Hauswirtschaftsraum/)],
      [
        defineScreen('DetectorLogEditor', [pressControl('detectors:log.add')]),
        defineSheet('DetectorEditor-delete', [
          pressControl('common:more'),
          pressControl('common:delete'),
        ]),
      ],
    ),
  ],
);

const energyLaw = defineState(
  'Property-energyLaw',
  [pressControl('property:tabs.energyLaw', 'tab')],
  [defineScreen('EnergyLawEditor', [pressControl(/§\s69/)])],
);

export const propertyScenes: Scene[] = [
  defineScreen(
    'Property',
    [pressControl('visits:nextStop'), waitForText('documents:file.onDevice')],
    [...visitScenes, ...houseFileScenes, detectors, energyLaw],
  ),
  defineScreen(
    'Property-block',
    [pressControl(/Am Stadtpark 12/)],
    [
      defineScreen('Flats', [pressControl('visits:flats.title')]),
      defineState(
        'Property-blockDetectors',
        [pressControl('property:tabs.detectors', 'tab')],
        [defineSheet('Property-allFine', [pressControl('detectors:allFine.action')])],
      ),
    ],
  ),
];
