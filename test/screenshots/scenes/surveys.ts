import { addToDate, toTimestamp } from '../../../src/domain/dates/calendarDate';
import { getToday, syncNow } from '../../journeys/support';
import { drawSignature } from '../../journeys/support/signature';
import { SAMPLES } from '../../support/certificateFixture';
import {
  closeDialog,
  defineScreen,
  defineSheet,
  defineState,
  fillField,
  goBack,
  pressControl,
  waitForPdf,
  waitForText,
  type Scene,
  type Step,
} from '../support/scene';

/** Adds the master's last stop: a survey, two years after the last, of a house without an owner. */
const addHouse: Step = async ({ page, district: { master, write } }) => {
  const today = getToday();
  await write(async (writer) => {
    const address = { street: 'Köhlerweg', houseNo: '7', postcode: '22359', city: 'Hamburg' };
    const { id: propertyId } = await writer.createRecord('property', {
      ...address,
      assignedUserId: master.id,
    });
    await writer.createRecord('contact', { propertyId, role: 'operator', name: 'Ole Hansen' });
    const chimney = await writer.createRecord('installation', {
      propertyId,
      kind: 'chimney',
      length_m: 9,
    });
    const fireplace = { propertyId, kind: 'fireplace', chimneyId: chimney.id } as const;
    await writer.createRecord('installation', { ...SAMPLES.gas.appliance, ...fireplace });
    await writer.createRecord('installation', {
      ...SAMPLES.roomHeater.appliance,
      ...fireplace,
      maker: 'Wamsler',
      ratingPlateOn: '1988-05-01',
      commissionedOn: '1988-10-03',
      operatingGround: null,
    });
    const date = addToDate(today, -2, 'years');
    await writer.createRecord('workEntry', { propertyId, task: 'survey', date, source: 'import' });
    await writer.createRecord('appointment', {
      propertyId,
      userId: master.id,
      start: toTimestamp(today, '17:00'),
      end: toTimestamp(today, '17:45'),
      tasks: ['survey'],
    });
  });
  await syncNow(page);
};

const issuedScene = defineState(
  'StatutoryCheck-issued',
  [
    pressControl('statutoryChecks:documents.issueAndEmail'),
    ({ page }) => drawSignature(page),
    pressControl('signature:accept'),
    waitForText('statutoryChecks:documents.notSent'),
    closeDialog,
  ],
  [
    defineScreen('DocumentViewer-survey', [
      pressControl('statutoryChecks:documents.certificate'),
      waitForPdf,
    ]),
  ],
);

const documentsScene = defineState(
  'StatutoryCheck',
  [
    pressControl('statutoryChecks:owner.enter'),
    waitForText('statutoryChecks:owner.question'),
    pressControl(/^Ole Hansen/),
    waitForText('statutoryChecks:documents.addressedTo'),
  ],
  [
    defineSheet(
      'StatutoryCheck-fees',
      [pressControl('statutoryChecks:documents.editFees')],
      [
        defineState('StatutoryCheck-feeLimits', [
          pressControl('statutoryChecks:documents.addFeeRow'),
          pressControl(/3\.13\b/, 'radio'),
          waitForText('fees:limitedFactors'),
        ]),
      ],
    ),
    issuedScene,
  ],
);

const finishedScene = defineState(
  'StatutoryCheck-noOwner',
  [pressControl('statutoryChecks:editor.finish'), waitForText('statutoryChecks:owner.missing')],
  [documentsScene],
);

const editorScene = defineState(
  'StatutoryCheckEditor',
  [pressControl('statutoryChecks:tasks.survey.begin')],
  [
    defineSheet('StatutoryCheckEditor-moisture', [
      pressControl('records:fields.moisture_pct'),
      fillField('records:fields.moisture_pct', '28'),
    ]),
    defineSheet('StatutoryCheckEditor-shutdown', [
      pressControl(/^(Findings for|Befund zu) Wamsler/),
      pressControl('statutoryChecks:bans.shutDown.impose'),
      waitForText('statutoryChecks:bans.shutDown.hint'),
      fillField('records:fields.reason', 'Abgas tritt in den Wohnraum aus.'),
    ]),
    defineState(
      'StatutoryCheckEditor-findings',
      [
        fillField('records:fields.earlyReason', 'Eigentümerwechsel'),
        pressControl(/(fine|in Ordnung)$/),
      ],
      [finishedScene],
    ),
  ],
);

const blockScenes = ['survey', 'acceptance', 'causeCheck'].map((kind) =>
  defineScreen(`StatutoryCheckEditor-block-${kind}`, [
    pressControl('statutoryChecks:history.add'),
    waitForText('records:values.statutoryCheckKind.causeCheck'),
    pressControl(`records:values.statutoryCheckKind.${kind}`),
  ]),
);

const appointmentScene = defineScreen(
  'AppointmentEditor-survey',
  [pressControl(/17:00/)],
  [defineState('Notices-survey', [pressControl('notices:forAppointment')])],
);

export const surveyScenes: Scene[] = [
  defineScreen(
    'FeeTable',
    [pressControl('common:tabs.Settings', 'tab'), pressControl('fees:table.title')],
    [
      defineScreen('FeeRateEditor', [
        pressControl(/1[.,]40/),
        fillField('records:fields.rate', '1,50'),
        pressControl('common:save'),
        pressControl(/1[.,]50/),
      ]),
    ],
  ),
  defineScreen(
    'AcceptanceForms',
    [pressControl('common:tabs.Settings', 'tab'), pressControl('statutoryChecks:forms.title')],
    [defineScreen('AcceptanceFormEditor', [pressControl(/^Sichere Benutzbarkeit/)])],
  ),
  defineScreen(
    'Property-checks',
    [pressControl('common:tabs.Contacts', 'tab'), pressControl(/Am Stadtpark 12/)],
    blockScenes,
  ),
  defineState(
    'Property-survey',
    [addHouse, pressControl('common:tabs.Calendar', 'tab'), pressControl(/Köhlerweg 7/)],
    [appointmentScene, editorScene, defineState('Property-surveyed', [goBack])],
  ),
];
