import { addDecreedHouse } from '../../journeys/support/decreeSteps';
import {
  defineScreen,
  defineSheet,
  defineState,
  fillField,
  pressControl,
  restartApp,
  waitForPdf,
  waitForText,
  type Scene,
  type Step,
} from '../support/scene';
import { waitForViewfinder } from './installations';

const addHouse: Step = ({ district }) => addDecreedHouse(district);

const chooseOperatorAsOwner = [
  pressControl('statutoryChecks:owner.enter'),
  waitForText('statutoryChecks:owner.question'),
  pressControl(/Müller/),
];

function openDecree(streetLine: string): Step[] {
  return [
    pressControl('common:tabs.Contacts', 'tab'),
    fillField(/./, streetLine, 'searchbox'),
    pressControl(new RegExp(`${streetLine}\\b`)),
    pressControl('decrees:title'),
    waitForText('decrees:outsideFirm.label'),
  ];
}

const firstDecree = defineScreen('Decree-none', openDecree('Lindenstraße 1'), [
  defineScreen('DecreeEditor-entered', [pressControl('decrees:actions.enter')]),
  defineState(
    'DecreeEditor',
    [pressControl('decrees:actions.issue')],
    [
      defineSheet('DecreeEditor-row', [pressControl(/^1\. /)]),
      defineScreen('DocumentViewer-decree', [
        ...chooseOperatorAsOwner,
        pressControl('decrees:editor.issue'),
        waitForPdf,
      ]),
    ],
  ),
  defineState('Decree', [waitForText('decrees:actions.openLetter')]),
]);

const outsideFirm = defineState(
  'Decree-outsideFirmSheet',
  [
    addHouse,
    restartApp,
    ...openDecree('Eichenhof 3'),
    pressControl('decrees:outsideFirm.label'),
    waitForText('decrees:outsideFirm.name'),
    fillField('decrees:outsideFirm.name', 'Kaminkehrer Huber'),
  ],
  [
    defineScreen('Decree-missingProof', [pressControl('common:save')]),
    defineState('Property-missingProof', [waitForText('decrees:proof.missing')]),
    defineState('ProofCamera', [
      pressControl('decrees:proof.record'),
      pressControl(/^(Ausgeführt am|Day of the work):/),
      pressControl('common:done'),
      pressControl('decrees:proof.takePhoto'),
      waitForViewfinder,
    ]),
    defineState('OutsideProofEditor', [
      pressControl('photos:camera.takePhoto'),
      pressControl('decrees:proof.addDefect'),
      fillField('records:fields.text', 'Reinigungsverschluss undicht.'),
    ]),
    defineState('Decree-proof', [
      pressControl('common:save'),
      pressControl('decrees:title'),
      pressControl('decrees:proof.recorded'),
      waitForText('decrees:proof.photo'),
    ]),
    defineScreen('ProofPhoto', [pressControl('decrees:proof.photo')]),
  ],
);

const legalRemedy = defineScreen('LegalRemedy', [
  pressControl('common:tabs.Settings', 'tab'),
  pressControl('decrees:remedy.title'),
]);

export const decreeScenes: Scene[] = [legalRemedy, firstDecree, outsideFirm];
