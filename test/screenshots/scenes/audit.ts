import { addDays } from '../../../src/domain/dates/calendarDate';
import { getToday } from '../../journeys/support';
import {
  defineScreen,
  defineSheet,
  defineSplitView,
  defineState,
  pressControl,
  restartApp,
  waitForPdf,
  waitForText,
  type Scene,
  type Step,
} from '../support/scene';

/** Gives Lindenstraße 1 a danger, a defect whose reminder has run out, and two old stoves. */
const addFindings: Step = ({ district: { batch, master, write } }) =>
  write(async (writer) => {
    const propertyId = batch.property![0].id;
    const getDate = (dayOffset: number) => addDays(getToday(), dayOffset);
    const defect = {
      propertyId,
      area: 'chimney',
      foundOn: getDate(-80),
      deadline: getDate(-38),
    } as const;
    await writer.createRecord('defect', {
      ...defect,
      severity: 'danger',
      text: 'Abgasweg ist verstopft.',
      foundOn: getToday(),
    });
    const { id: sourceId } = await writer.createRecord('defect', {
      ...defect,
      severity: 'major',
      text: 'Dohlennest im Schornstein.',
    });
    const step = {
      propertyId,
      matterType: 'defect',
      sourceId,
      channel: 'post',
      userId: master.id,
    } as const;
    await writer.createRecord('enforcementStep', {
      ...step,
      stage: 'notified',
      date: getDate(-79),
    });
    await writer.createRecord('enforcementStep', {
      ...step,
      stage: 'reminded',
      date: getDate(-30),
      deadline: getDate(-16),
    });
    for (const ratingPlateOn of ['1988-05-01', null]) {
      await writer.createRecord('installation', {
        propertyId,
        kind: 'fireplace',
        fuel: 'wood',
        location: 'Wohnzimmer',
        ratingPlateOn,
      });
    }
  });

const openFindings = (check: string) => pressControl(new RegExp(`^\\d+\\s*(${check})`));
const openOverdueDefects = openFindings('Overdue defects|Mangel überfällig');

const matterScene = defineScreen(
  'Matter',
  [pressControl(/Dohlennest/)],
  [
    defineSheet('Matter-outsideLetter', [pressControl('enforcement:outsideLetter.action')]),
    defineScreen(
      'DocumentViewer-authority',
      [pressControl('enforcement:actions.reported'), waitForPdf],
      [defineSheet('DocumentViewer-delivery', [pressControl('enforcement:delivery.record')])],
    ),
  ],
);

export const auditScenes: Scene[] = [
  defineState(
    'OpenWork-master',
    [
      addFindings,
      restartApp,
      pressControl('common:tabs.OpenWork', 'tab'),
      waitForText('audit:dangerCount_one'),
    ],
    [
      defineScreen(
        'Audit',
        [pressControl('audit:title')],
        [
          defineScreen('AuditFindings', [openOverdueDefects], [matterScene]),
          defineScreen('AuditFindings-owners', [
            openFindings('Houses without an owner|Eigentümer fehlt'),
          ]),
          defineScreen('AuditFindings-oldStoves', [openFindings('Old appliances|Altanlage')]),
          defineSplitView('Audit-detail', [openOverdueDefects]),
        ],
      ),
    ],
  ),
  defineScreen(
    'DefectCatalogue',
    [pressControl('common:tabs.Settings', 'tab'), pressControl('defects:ownCatalogue.title')],
    [defineScreen('CatalogueEntryEditor', [pressControl(/Dohlennest/)])],
  ),
  defineScreen('Authority', [
    pressControl('common:tabs.Settings', 'tab'),
    pressControl('enforcement:authority.title'),
  ]),
];
