import {
  closeDialog,
  defineScreen,
  defineSheet,
  defineSplitView,
  defineState,
  fillField,
  goBack,
  press,
  waitForText,
  type Scene,
  type Step,
} from '../support/scene';

function chooseList(buttonKey: `importer:${string}`, nominalOutput: string): Step {
  const lines = [
    'Kd-Nr;Straße;PLZ;Ort;Name;Brennstoff;kW',
    `901;Färberstraße 8;04105;Leipzig;Anna Roth;Heizöl;${nominalOutput}`,
    '902;Gerberstraße 3;04105;Leipzig;Paul Winter;Erdgas;24',
  ];
  return async (tour) => {
    const [fileChooser] = await Promise.all([
      tour.page.waitForEvent('filechooser'),
      press(buttonKey)(tour),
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
  defineSheet('Settings-analyzer', [press('analyzer:settings.model')]),
  defineSheet('Settings-signOut', [press('account:signOut')]),
  defineScreen('Sync', [press('settings:syncDetails')]),
  defineScreen('ChangePassword', [press('account:changePassword')]),
  defineScreen('CalendarFeed', [
    press('settings:calendarFeed'),
    press('office:feed.publish', 'switch'),
    waitForText('office:feed.share'),
  ]),
];

const firmScenes = [
  defineScreen('FirmSettings', [press('documents:firm.title')]),
  defineScreen('MeasurementLimits', [press('documents:limits.title')]),
  defineScreen(
    'PriceList',
    [press('documents:prices.title')],
    [defineScreen('PriceItemEditor', [press(/€/)])],
  ),
];

const districtScenes = [
  defineScreen(
    'Team',
    [press('settings:team')],
    [
      defineScreen('TeamMember', [press(/Jonas/)]),
      {
        name: 'Invitation',
        steps: [
          press('district:team.invite'),
          fillField('district:invitation.name', 'Nele Thomsen'),
          fillInvitedAddress,
        ],
        close: press('district:invitation.send'),
      },
      defineScreen('TeamMember-invited', [press(/Nele/), press('district:invitation.sendAgain')]),
      defineScreen(
        'TeamMember-deactivated',
        [
          press(/Lena/),
          press('district:member.deactivate'),
          waitForText('district:member.deactivateTitle'),
          press('district:member.deactivate'),
          waitForText('district:transfer.title'),
          closeDialog,
        ],
        [
          defineState('TeamMember-reactivated', [
            press('district:member.reactivate'),
            waitForText('district:member.reactivated'),
          ]),
        ],
      ),
      defineSplitView('Team-detail', [press(/Jonas/)]),
    ],
  ),
  defineScreen(
    'Assignment',
    [press('settings:assignment'), press(/Amselweg/, 'checkbox')],
    [
      defineSheet('Assignment-transfer', [
        press('district:assignment.assignSelection'),
        press(/Jonas/, 'radio'),
      ]),
    ],
  ),
  defineScreen('HandOver', [
    press('settings:handOver'),
    press('district:selectNone'),
    press('district:selectAll'),
  ]),
  defineScreen('DefectStatistics', [press('settings:defectStatistics')]),
];

const officeScenes = [
  defineScreen('Exports', [
    press('settings:exports'),
    press('common:period.choices.custom', 'checkbox'),
  ]),
  defineScreen(
    'OfficeKeys',
    [press('settings:officeKeys')],
    [
      {
        name: 'OfficeKeys-new',
        steps: [
          press('office:keys.new'),
          fillField('office:keys.name', 'Büro-PC'),
          press('office:keys.create'),
          waitForText('office:keys.shownOnce'),
        ],
        close: press('common:done'),
      },
      defineState('OfficeKeys-list', []),
    ],
  ),
  defineScreen(
    'Import',
    [press('settings:import')],
    [
      defineState(
        'Import-problems',
        [chooseList('importer:chooseFile', 'sechs'), waitForText('importer:chooseCorrectedFile')],
        [
          defineState(
            'Import-review',
            [
              chooseList('importer:chooseCorrectedFile', '19,5'),
              waitForText('importer:readyToImport'),
            ],
            [
              defineState('Import-result', [
                press('importer:startImport'),
                waitForText('importer:result.title'),
              ]),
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
        steps: [press('round:nextStop'), press('common:more'), press('office:history.title')],
        close: async (tour) => {
          await goBack(tour);
          await goBack(tour);
        },
      },
    ],
  ),
  defineState(
    'Settings',
    [press('common:tabs.Settings', 'tab')],
    [...deviceScenes, ...firmScenes, ...districtScenes, ...officeScenes],
  ),
];
