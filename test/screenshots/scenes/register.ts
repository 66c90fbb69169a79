import { syncNow, waitForSync } from '../../journeys/support';
import {
  defineScreen,
  defineSheet,
  defineState,
  fillField,
  pressControl,
  waitForText,
  type Scene,
  type Step,
} from '../support/scene';

const OWNER_NAME = 'Dr. Annegret Schulze-Öhlschläger';

/** Sells Lindenstraße 1. */
const changeOwner: Step = async ({ page, district: { batch, write } }) => {
  const { id } = batch.contact!.find(({ propertyId }) => propertyId === batch.property![0].id)!;
  await waitForSync(page);
  await write((writer) => writer.updateRecord('contact', id, { role: 'owner', name: OWNER_NAME }));
  await syncNow(page);
};

const waitForFiles = waitForText('common:share');
const askToClose = pressControl('register:closing.action');

const yearScenes = [
  defineSheet('Register-files', [pressControl('register:statistics.action'), waitForFiles]),
  defineScreen('RegisterHandOver', [pressControl('register:handOver.title')]),
  defineState('Register-open', [pressControl(/^(Decrease Year|Jahr verringern)/)]),
  defineSheet('Register-question', [askToClose]),
  defineSheet('Register-closing', [
    askToClose,
    waitForText('register:closing.question'),
    pressControl('register:closing.confirm'),
    waitForText('register:closing.done'),
  ]),
  defineState('Register-closed', [changeOwner]),
  defineScreen(
    'RegisterChanges',
    [pressControl('register:changes.title'), waitForText(/Lindenstraße 1/)],
    [
      defineScreen('HouseRegister-changed', [
        pressControl(/Lindenstraße 1/),
        waitForText('register:book.changes.changed'),
      ]),
    ],
  ),
];

export const registerScenes: Scene[] = [
  defineScreen(
    'Register',
    [pressControl('common:tabs.OpenWork', 'tab'), pressControl('register:title')],
    yearScenes,
  ),
  defineState(
    'Property-register',
    [
      pressControl('common:tabs.Contacts', 'tab'),
      fillField(/./, OWNER_NAME, 'searchbox'),
      pressControl(new RegExp(OWNER_NAME)),
      pressControl(/^(House|Haus)/, 'tab'),
    ],
    [
      defineScreen('HouseRegister', [
        pressControl('register:title'),
        waitForText('register:files.pdf'),
      ]),
      defineScreen('PersonExport', [
        pressControl(new RegExp(`^${OWNER_NAME}`), 'button', -1),
        pressControl('common:more'),
        pressControl('register:person.title'),
      ]),
    ],
  ),
];
