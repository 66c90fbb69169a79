import {
  closeDialog,
  defineScreen,
  defineSheet,
  defineSplitView,
  defineState,
  fillField,
  goBack,
  pressControl,
  waitForText,
  type Scene,
  type Step,
} from '../support/scene';

const FIRST_ROWS = [
  '901;Färberstraße 8;04105;Leipzig;Anna Roth;Heizöl;19,5',
  '902;Gerberstraße 3;04105;Leipzig;Paul Winter;Erdgas;24',
];
const ROW_WITHOUT_STREET = '903;;04105;Leipzig;Eva Lang;Erdgas;24';
const LATER_ROWS = [
  '901;Färberstraße 8 (Backstube);04105;Leipzig;Anna Roth;Heizöl;4,8-24',
  '901;Uferweg 2;04105;Leipzig;Anna Roth;Holz/Kohle;8',
  '902;Gerberstraße 3;04109;Leipzig;Paula Sommer;Flüssiggas;24',
];

function chooseList(buttonKey: `import:${string}`, rows: string[]): Step {
  const lines = ['Kd-Nr;Straße;PLZ;Ort;Name;Brennstoff;kW', ...rows];
  return async (tour) => {
    const [fileChooser] = await Promise.all([
      tour.page.waitForEvent('filechooser'),
      pressControl(buttonKey)(tour),
    ]);
    await fileChooser.setFiles({
      name: 'Kundenliste.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(lines.join('\n')),
    });
  };
}

const fillInvitedAddress: Step = (tour) =>
  fillField('district:invitation.email', `nele.${tour.language}@example.com`)(tour);

const deviceScenes = [
  defineSheet('Settings-analyzer', [pressControl('analyzer:settings.model')]),
  defineSheet('Settings-scale', [pressControl('settings:displayScale')]),
  defineSheet('Settings-signOut', [pressControl('account:signOut')]),
  defineScreen('Sync', [pressControl('settings:syncDetails')]),
  defineScreen('ChangePassword', [pressControl('account:changePassword')]),
  defineScreen('CalendarFeed', [
    pressControl('settings:calendarFeed'),
    pressControl('office:feed.publish', 'switch'),
    waitForText('office:feed.share'),
  ]),
];

const firmScenes = [
  defineScreen('FirmSettings', [pressControl('firm:title')]),
  defineScreen('MeasurementLimits', [pressControl('firm:limits.title')]),
  defineScreen(
    'PriceList',
    [pressControl('firm:prices.title')],
    [defineScreen('PriceItemEditor', [pressControl(/€/)])],
  ),
];

const districtScenes = [
  defineScreen(
    'Team',
    [pressControl('settings:team')],
    [
      defineScreen('TeamMember', [pressControl(/Jonas/)]),
      defineScreen('TeamMember-devices', [pressControl(/Martin/)]),
      {
        name: 'Invitation',
        steps: [
          pressControl('district:team.invite'),
          fillField('district:invitation.name', 'Nele Thomsen'),
          fillInvitedAddress,
        ],
        close: pressControl('district:invitation.send'),
      },
      defineScreen('TeamMember-invited', [
        pressControl(/Nele/),
        pressControl('district:invitation.sendAgain'),
      ]),
      defineScreen(
        'TeamMember-deactivated',
        [
          pressControl(/Lena/),
          pressControl('district:member.deactivate'),
          waitForText('district:member.deactivateTitle'),
          pressControl('district:member.deactivate'),
          waitForText('district:transfer.title'),
          closeDialog,
        ],
        [
          defineState('TeamMember-reactivated', [
            pressControl('district:member.reactivate'),
            waitForText('district:member.reactivated'),
          ]),
        ],
      ),
      defineSplitView('Team-detail', [pressControl(/Jonas/)]),
    ],
  ),
  defineScreen(
    'Assignment',
    [pressControl('settings:assignment'), pressControl(/Amselweg/, 'checkbox')],
    [
      defineSheet('Assignment-transfer', [
        pressControl('district:assignment.assignSelection'),
        pressControl(/Jonas/, 'radio'),
      ]),
      defineState('Assignment-properties', [
        pressControl('district:assignment.properties', 'radio'),
      ]),
    ],
  ),
  defineScreen('HandOver', [
    pressControl('settings:handOver'),
    pressControl('district:selectNone'),
    pressControl('district:selectAll'),
  ]),
  defineScreen('DefectStatistics', [pressControl('settings:defectStatistics')]),
];

const officeScenes = [
  defineScreen('Exports', [
    pressControl('settings:exports'),
    pressControl('common:period.choices.custom', 'checkbox'),
  ]),
  defineScreen(
    'OfficeKeys',
    [pressControl('settings:officeKeys')],
    [
      {
        name: 'OfficeKeys-new',
        steps: [
          pressControl('office:keys.new'),
          fillField('office:keys.name', 'Büro-PC'),
          pressControl('office:keys.create'),
          waitForText('office:keys.shownOnce'),
        ],
        close: pressControl('common:done'),
      },
      defineState('OfficeKeys-list', []),
    ],
  ),
  defineScreen(
    'Import',
    [pressControl('settings:import')],
    [
      defineState(
        'Import-problems',
        [
          chooseList('import:chooseFile', [...FIRST_ROWS, ROW_WITHOUT_STREET]),
          waitForText('import:chooseCorrectedFile'),
        ],
        [
          defineState(
            'Import-review',
            [
              chooseList('import:chooseCorrectedFile', FIRST_ROWS),
              waitForText('import:readyToImport'),
            ],
            [
              defineState(
                'Import-columns',
                [pressControl('import:views.columns', 'radio')],
                [defineSheet('Import-field', [pressControl(/^Brennstoff/)])],
              ),
              defineState(
                'Import-result',
                [pressControl('import:startImport'), waitForText('import:result.title')],
                [
                  defineState('Import-changes', [
                    pressControl('common:done'),
                    pressControl('settings:import'),
                    chooseList('import:chooseFile', LATER_ROWS),
                    waitForText('import:readyToImport'),
                  ]),
                ],
              ),
            ],
          ),
        ],
      ),
    ],
  ),
];

export const masterScenes: Scene[] = [
  defineState(
    'Calendar-master',
    [],
    [
      {
        name: 'RecordHistory',
        steps: [
          pressControl('visits:nextStop'),
          pressControl('common:more'),
          pressControl('office:history.title'),
        ],
        close: async (tour) => {
          await goBack(tour);
          await goBack(tour);
        },
      },
    ],
  ),
  defineState(
    'Settings',
    [pressControl('common:tabs.Settings', 'tab')],
    [...deviceScenes, ...firmScenes, ...districtScenes, ...officeScenes],
  ),
];
