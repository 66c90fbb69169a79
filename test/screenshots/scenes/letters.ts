import { getToday } from '../../journeys/support';
import {
  defineScreen,
  defineSheet,
  defineState,
  fillField,
  goBack,
  pressControl,
  restartApp,
  waitForPdf,
  waitForText,
  type Scene,
  type Step,
} from '../support/scene';

const PUSH_URL = '**/sync/push';

const deleteRecords: Step = ({ district: { batch, write } }) =>
  write(async (writer) => {
    await writer.deleteRecord('installation', batch.measurement![0].installationId);
    await writer.deleteRecord('measurement', batch.measurement!.at(-1)!.id);
  });

const changeDefects: Step = async ({ district }) => {
  const defects = await district.readRows<{ id: string }>('defect');
  await district.write((writer) =>
    writer.updateRecords(
      'defect',
      defects.map(({ id }) => ({ id, deadline: getToday() })),
    ),
  );
};

const openHouseFile = pressControl(/Müller/);
const openNotice = pressControl(/^Mängelmeldung.*(Veraltet|Outdated)/);
const typeAddress = fillField('documents:email.address', 'erika.mueller@example.com');

export const letterScenes: Scene[] = [
  defineState('DocumentViewer-queued', [
    openHouseFile,
    pressControl('defects:notice'),
    waitForPdf,
    ({ page }) => page.route(PUSH_URL, (route) => route.abort()),
    pressControl('documents:actions.email'),
    typeAddress,
    pressControl('documents:email.send'),
    waitForText('documents:delivery.withdraw'),
  ]),
  defineSheet('DocumentViewer-sendAgain', [pressControl('documents:actions.email'), typeAddress]),
  defineState('Sync-queuedEmail', [goBack, goBack, pressControl(/Not sent|Nicht gesendet/)]),
  defineState('DocumentViewer-outdated', [
    ({ page }) => page.unroute(PUSH_URL),
    pressControl('sync:syncNow'),
    waitForText('sync:emptyTitle'),
    changeDefects,
    restartApp,
    openHouseFile,
    openNotice,
    waitForText('documents:versions.outdatedMessage'),
    waitForPdf,
  ]),
  defineState('DocumentViewer-newVersion', [
    pressControl('documents:versions.renew'),
    waitForText('documents:versions.unsent'),
    waitForPdf,
  ]),
  defineState('Documents-versions', [goBack, goBack, pressControl('documents:title', 'tab')]),
];

export const recordArchiveScenes: Scene[] = [
  defineScreen(
    'Property-master',
    [openHouseFile],
    [
      defineScreen(
        'Installation-master',
        [pressControl('property:tabs.installations', 'tab'), pressControl(/\d\skW/)],
        [
          defineSheet('Installation-delete', [
            pressControl('common:more'),
            pressControl('common:delete'),
            waitForText(/Archiv|archive/),
          ]),
        ],
      ),
    ],
  ),
  defineScreen('RecordArchive', [
    deleteRecords,
    pressControl('settings:title', 'tab'),
    pressControl('recordArchive:title'),
    waitForText('recordArchive:restore'),
  ]),
];
