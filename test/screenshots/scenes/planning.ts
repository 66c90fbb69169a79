import { addDays, toTimestamp } from '../../../src/domain/dates/calendarDate';
import { getToday, syncNow } from '../../journeys/support';
import { buildTestDecree, buildTestRow } from '../../support/testDecrees';
import {
  defineScreen,
  defineState,
  pressControl,
  waitForText,
  type Scene,
  type Step,
} from '../support/scene';

const HOUSES = [
  {},
  {},
  { preferredWindow: 'Mon' },
  { preferredWindow: '18:00-20:00' },
  { outsideFirm: 'Feger GmbH' },
  {},
];

/** A street with decrees and due sweeps, which was visited a year ago. */
const addDueStreet: Step = async ({ district, page }) => {
  const userId = district.employee.id;
  const finishedAt = toTimestamp(addDays(getToday(), -364), '10:00');
  await district.write(async (writer) => {
    for (const [index, values] of HOUSES.entries()) {
      const address = {
        street: 'Ahornweg',
        houseNo: `${index + 1}`,
        postcode: '22359',
        city: 'Hamburg',
      };
      const { id: propertyId } = await writer.createRecord('property', {
        ...address,
        ...values,
        assignedUserId: userId,
      });
      const stove = await writer.createRecord('installation', {
        propertyId,
        kind: 'fireplace',
        fuel: 'wood',
      });
      const rows = [buildTestRow([stove.id])];
      await writer.createRecord(
        'decree',
        buildTestDecree(propertyId, rows, { issuedOn: getToday() }),
      );
      await writer.createRecord('visit', { propertyId, userId, finishedAt, outcome: 'done' });
    }
  });
  await syncNow(page);
};

export const planningScenes: Scene[] = [
  defineState(
    'OpenWork-planning',
    [addDueStreet, pressControl('common:tabs.OpenWork', 'tab')],
    [
      defineScreen(
        'YearPlan',
        [pressControl('planning:year.title'), waitForText('planning:year.hoursFromToday')],
        [defineScreen('WorkingTime', [pressControl(/^Jonas Albers/), pressControl('common:add')])],
      ),
      defineScreen(
        'PlanStreet-streets',
        [
          pressControl('planning:title'),
          waitForText('planning:repeatLastYear'),
          pressControl(/^Ahornweg/, 'checkbox'),
        ],
        [
          defineState('PlanStreet', [pressControl('common:done')]),
          defineState('PlanStreet-noStreet', [pressControl('common:clearField')]),
        ],
      ),
    ],
  ),
];
