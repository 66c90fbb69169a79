import {
  defineScreen,
  defineSheet,
  defineSplitView,
  defineState,
  fillField,
  pressControl,
  waitForPdf,
  waitForText,
  type Scene,
} from '../support/scene';

const appointmentEditor = defineScreen(
  'AppointmentEditor',
  [pressControl('calendar:editAppointment')],
  [defineSheet('AppointmentEditor-window', [pressControl('calendar:preferredWindow.label')])],
);

const notices = defineScreen(
  'Notices',
  [pressControl('notices:forDay')],
  [
    defineSheet('Notices-actions', [pressControl(/ 09:30/)]),
    {
      name: 'Notices-cards',
      steps: [pressControl('notices:printAll_other'), waitForPdf],
      close: pressControl(/^Close$/),
    },
  ],
);

const calendar = defineState(
  'Calendar',
  [pressControl('common:tabs.Calendar', 'tab')],
  [
    appointmentEditor,
    defineScreen(
      'AppointmentEditor-new',
      [pressControl('calendar:newAppointment')],
      [defineSheet('AppointmentEditor-property', [pressControl('calendar:property')])],
    ),
    defineSplitView('Calendar-detail', [pressControl('visits:nextStop')]),
    notices,
    defineSheet('Calendar-goToDate', [pressControl('calendar:goToDate')]),
    defineState('Calendar-week', [pressControl('calendar:views.week', 'radio')]),
    defineState('Calendar-list', [pressControl('calendar:views.list', 'radio')]),
  ],
);

const contacts = defineState(
  'Contacts',
  [pressControl('common:tabs.Contacts', 'tab')],
  [
    defineScreen('PropertyEditor-new', [pressControl('contacts:newProperty')]),
    defineScreen('AddressDetail', [pressControl('common:details')]),
    defineSplitView('Contacts-detail', [pressControl(/Am Stadtpark 12/)]),
    defineState('Contacts-operators', [pressControl('contacts:filter.operator', 'radio')]),
    defineState('Contacts-noResult', [
      fillField('contacts:searchLabel', 'Zugspitze', 'searchbox'),
      waitForText('contacts:noResult.title'),
    ]),
  ],
);

const openWork = defineState(
  'OpenWork',
  [pressControl('common:tabs.OpenWork', 'tab')],
  [
    defineSheet(
      'OpenWork-filter',
      [pressControl('openWork:filter.title')],
      [
        {
          name: 'OpenWork-filterSet',
          steps: [
            pressControl('openWork:filter.to'),
            waitForText('common:done'),
            pressControl('common:done'),
          ],
          close: pressControl('openWork:filter.reset'),
        },
      ],
    ),
    defineScreen('Property-overdueDetector', [pressControl(/Hauswirtschaftsraum/)]),
    defineSplitView('OpenWork-detail', [pressControl(/Lindenstraße 1/)]),
  ],
);

const documents = defineState(
  'Documents',
  [pressControl('common:tabs.Documents', 'tab')],
  [
    defineScreen('CashTakings', [pressControl(/€.*(bar|[Cc]ash)/)]),
    defineScreen(
      'DocumentViewer',
      [pressControl(/U\d+-0-/), waitForPdf],
      [
        defineSheet('DocumentViewer-menu', [pressControl('common:more')]),
        defineSheet('DocumentViewer-email', [pressControl('documents:actions.email')]),
      ],
    ),
    defineSplitView('Documents-detail', [pressControl(/U\d+-0-/), waitForPdf]),
  ],
);

export const tabScenes: Scene[] = [calendar, contacts, openWork, documents];
