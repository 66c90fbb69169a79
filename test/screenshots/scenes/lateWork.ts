import { getNow, syncNow } from '../../journeys/support';
import {
  defineScreen,
  defineState,
  fillField,
  pressControl,
  restartApp,
  waitForText,
  type Scene,
  type Step,
} from '../support/scene';

const reassignFirstProperty: Step = async ({ page, district }) => {
  const { id } = district.batch.property![0];
  await district.write((writer) =>
    writer.updateRecord('property', id, { assignedUserId: district.colleague.id }),
  );
  await syncNow(page);
};

const addRefusedEdit: Step = ({ district }) => {
  const { id: recordId, propertyId } = district.batch.contact![0];
  return district.write((writer) =>
    writer.createRecord('reviewFlag', {
      propertyId,
      userId: district.employee.id,
      entity: 'contact',
      recordId,
      reason: 'refusedEdit',
      enteredValues: { phone: '040 6031188' },
      createdAt: getNow().toISOString(),
    }),
  );
};

const openOperator = pressControl(/Müller (Operator|Betreiber)/);

const deleteOperator: Step = async ({ page, district }) => {
  await district.write((writer) => writer.deleteRecord('contact', district.batch.contact![0].id));
  await syncNow(page);
};

export const lateWorkScenes: Scene[] = [
  defineState(
    'Property-handedOver',
    [
      pressControl('visits:nextStop'),
      pressControl('common:more'),
      pressControl('property:editProperty'),
      fillField('records:fields.accessNotes', 'Schlüssel liegt beim Nachbarn'),
      reassignFirstProperty,
      pressControl('common:save'),
      waitForText('sync:handedOverDuringVisit'),
    ],
    [
      defineScreen('Sync-forwarded', [
        pressControl('common:back'),
        pressControl('sync:status.errors_one'),
      ]),
    ],
  ),
];

export const lateWorkReviewScenes: Scene[] = [
  defineScreen('Sync-refusedEdit', [
    addRefusedEdit,
    restartApp,
    pressControl('sync:status.reviews_one'),
    waitForText('sync:applyEdit'),
  ]),
];

export const unsavedInputScenes: Scene[] = [
  defineScreen(
    'AddressDetail-restored',
    [
      pressControl('visits:nextStop'),
      openOperator,
      fillField('records:fields.phone', '040 6031188'),
      pressControl('common:back'),
      openOperator,
      waitForText('common:draftRestored'),
    ],
    [
      defineState('Sync-unsavedInput', [
        pressControl('common:back'),
        pressControl('common:back'),
        deleteOperator,
        pressControl(/^1 (conflict|Konflikt)/),
        waitForText('sync:orphanedDraftMessage'),
      ]),
    ],
  ),
];
