import {
  defineScreen,
  defineSheet,
  defineSplitView,
  defineState,
  fillField,
  press,
  waitForPdf,
  waitForText,
  type Scene,
} from '../support/scene';

const appointmentEditor = defineScreen(
  'AppointmentEditor',
  [press('calendar:editAppointment')],
  [defineSheet('AppointmentEditor-window', [press('calendar:preferredWindow.label')])],
);

const notices = defineScreen(
  'Notices',
  [press('round:notices.forDay')],
  [
    {
      name: 'Notices-cards',
      steps: [press('round:notices.printAll_other'), waitForPdf],
      close: press(/^Close$/),
    },
  ],
);

const calendar = defineState(
  'Calendar',
  [press('common:tabs.Calendar', 'tab')],
  [
    appointmentEditor,
    defineScreen(
      'AppointmentEditor-new',
      [press('calendar:newAppointment')],
      [defineSheet('AppointmentEditor-property', [press('calendar:property')])],
    ),
    defineSplitView('Calendar-detail', [press('round:nextStop')]),
    notices,
    defineState('Calendar-week', [press('calendar:views.week', 'radio')]),
    defineState('Calendar-list', [press('calendar:views.list', 'radio')]),
  ],
);

const contacts = defineState(
  'Contacts',
  [press('common:tabs.Contacts', 'tab')],
  [
    defineScreen('PropertyEditor-new', [press('contacts:newProperty')]),
    defineScreen('AddressDetail', [press('common:details')]),
    defineSplitView('Contacts-detail', [press(/Am Stadtpark 12/)]),
    defineState('Contacts-operators', [press('contacts:filter.operator', 'radio')]),
    defineState('Contacts-noResult', [
      fillField('contacts:searchLabel', 'Zugspitze', 'searchbox'),
      waitForText('contacts:noResult.title'),
    ]),
  ],
);

const openWork = defineState(
  'OpenWork',
  [press('common:tabs.OpenWork', 'tab')],
  [
    defineSheet(
      'OpenWork-filter',
      [press('openWork:filter.title')],
      [
        {
          name: 'OpenWork-filterSet',
          steps: [press('openWork:filter.to'), waitForText('common:done'), press('common:done')],
          close: press('openWork:filter.reset'),
        },
      ],
    ),
    defineScreen('PlanStreet', [press('round:plan.title'), press(/Wiesenhöfen/, 'radio')]),
    defineScreen('Property-overdueDetector', [press(/Hauswirtschaftsraum/)]),
    defineSplitView('OpenWork-detail', [press(/Lindenstraße 1/)]),
  ],
);

const documents = defineState(
  'Documents',
  [press('common:tabs.Documents', 'tab')],
  [
    defineScreen('CashTakings', [press(/€.*(bar|[Cc]ash)/)]),
    defineScreen(
      'DocumentViewer',
      [press(/U\d-0-/), waitForPdf],
      [
        defineSheet('DocumentViewer-menu', [press('common:more')]),
        defineSheet('DocumentViewer-email', [press('documents:actions.email')]),
      ],
    ),
    defineSplitView('Documents-detail', [press(/U\d-0-/), waitForPdf]),
  ],
);

export const tabScenes: Scene[] = [calendar, contacts, openWork, documents];
