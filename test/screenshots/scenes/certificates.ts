import { addToDate } from '../../../src/domain/dates/calendarDate';
import { getNow, getToday, syncNow } from '../../journeys/support';
import { SAMPLES } from '../../support/certificateFixture';
import {
  defineScreen,
  defineSheet,
  defineState,
  fillField,
  pressControl,
  waitForPdf,
  type Scene,
  type Step,
} from '../support/scene';

/** Adds a visited house with a stove of 1988 and a condensing boiler, and expires an analyzer. */
const addHouse: Step = async ({ page, district: { batch, master, write } }) => {
  const date = getToday();
  const userId = master.id;
  await write(async (writer) => {
    const address = { street: 'Köhlerweg', houseNo: '7', postcode: '22359', city: 'Hamburg' };
    const { id: propertyId } = await writer.createRecord('property', {
      ...address,
      assignedUserId: userId,
    });
    const fireplace = { propertyId, kind: 'fireplace' } as const;
    await writer.createRecord('contact', { propertyId, role: 'owner', name: 'Ole Hansen' });
    await writer.createRecord('installation', {
      ...SAMPLES.gas.appliance,
      ...fireplace,
      condensing: true,
      lowTemperature: false,
    });
    const stove = await writer.createRecord('installation', {
      ...SAMPLES.roomHeater.appliance,
      ...fireplace,
      maker: 'Wamsler',
      ratingPlateOn: '1988-05-01',
      commissionedOn: '1988-10-03',
      operatingGround: null,
    });
    const visit = await writer.createRecord('visit', {
      propertyId,
      userId,
      finishedAt: getNow().toISOString(),
      outcome: 'done',
      tasks: ['sweep'],
    });
    await writer.createRecord('workEntry', {
      propertyId,
      installationId: stove.id,
      visitId: visit.id,
      userId,
      task: 'sweep',
      date,
      source: 'visit',
    });
    const { id } = batch.analyzer!.find((analyzer) => analyzer.userId === userId)!;
    await writer.updateRecord('analyzer', id, { checkedOn: addToDate(date, -7, 'months') });
  });
  await syncNow(page);
};

const stoveScene = defineScreen(
  'Installation-oldStove',
  [pressControl(/^Wamsler/)],
  [
    defineSheet('Installation-ground', [pressControl('records:fields.operatingGround')]),
    defineScreen('InstallationEditor-oldStove', [pressControl('common:edit')]),
    defineScreen('Measurement-stove', [pressControl('measurement:history.measure')]),
  ],
);

const inspectionScene = defineState(
  'Measurement-inspection',
  [
    pressControl('property:tabs.measurement', 'tab'),
    pressControl('property:measure'),
    pressControl('measurement:form.allOk'),
    fillField('measurement:quantities.co_ppm', '24'),
    fillField('measurement:quantities.o2_pct', '5'),
    pressControl('measurement:quantities.co_ppm', 'textbox'),
  ],
  [
    defineState(
      'DocumentViewer-certificate',
      [
        pressControl('common:save'),
        pressControl(/(Manual|Handeingabe).*ppm/),
        pressControl('records:values.reportType.inspectionCertificate'),
        waitForPdf,
      ],
      [defineSheet('DocumentViewer-unsigned', [pressControl('documents:actions.email')])],
    ),
  ],
);

export const certificateScenes: Scene[] = [
  defineState(
    'OpenWork-analyzer',
    [addHouse, pressControl('common:tabs.OpenWork', 'tab')],
    [
      defineScreen('AnalyzerEditor', [pressControl(/testo 300/)]),
      defineScreen('AnalyzerRegister', [
        pressControl('common:tabs.Settings', 'tab'),
        pressControl('analyzer:register.title'),
      ]),
      defineState(
        'Property-oldStove',
        [
          pressControl('common:tabs.OpenWork', 'tab'),
          pressControl('openWork:kinds.installation', 'checkbox'),
          pressControl(/Wamsler/),
        ],
        [
          stoveScene,
          defineScreen('WorkProof', [
            pressControl('property:tabs.houseFile', 'tab'),
            pressControl(/(Sweep|Kehrung).*Martin/),
            pressControl('documents:workProof.title'),
          ]),
          inspectionScene,
        ],
      ),
    ],
  ),
];
