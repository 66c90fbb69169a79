import { toLocalTime } from '../../src/domain/dates/calendarDate';
import { expect, readShownPdf, test, waitForSync } from './support';
import { getButton } from './support/controls';
import type { JourneyDistrict } from './support/district';
import { recordGestures } from './support/gestures';

/** Ahornweg 1 to 25, each with a stove that is due. Number 1 wants the afternoon and has e-mail. */
function addStreet(district: JourneyDistrict, email: string) {
  return district.write(async (writer) => {
    const houseNumbersById = new Map<string, number>();
    for (let houseNumber = 1; houseNumber <= 25; houseNumber++) {
      const isFirst = houseNumber === 1;
      const { id: propertyId } = await writer.createRecord('property', {
        assignedUserId: district.master.id,
        street: 'Ahornweg',
        houseNo: String(houseNumber),
        postcode: '22359',
        city: 'Hamburg',
        preferredWindow: isFirst ? '15:00-17:00' : null,
      });
      await writer.createRecord('contact', {
        propertyId,
        role: 'operator',
        name: 'Voß',
        email: isFirst ? email : null,
      });
      await writer.createRecord('installation', {
        propertyId,
        kind: 'fireplace',
        fuel: 'wood',
        commissionedOn: '2001-01-01',
      });
      houseNumbersById.set(propertyId, houseNumber);
    }
    return houseNumbersById;
  });
}

test('taps: a street of 25 houses is planned and announced within 8', async ({
  signIn,
  district,
  smtp,
}) => {
  const email = `customer.${district.id}@example.org`;
  const houseNumbersById = await addStreet(district, email);
  const page = await signIn('master');
  const listGestures = await recordGestures(page);

  await page.getByRole('tab', { name: 'Open work' }).click();
  await getButton(page, 'Plan a street').click();
  await page.getByRole('radio', { name: 'Ahornweg' }).click();
  await page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').last().click();
  await page.getByRole('radio', { name: district.colleague.name }).click();
  await page.getByRole('radio', { name: '15', exact: true }).click();
  await getButton(page, 'Plan 25 appointments').click();
  await getButton(page, 'E-mail 1, print 24').click();

  const cards = await readShownPdf(page.getByRole('dialog', { name: 'Print dialog' }));
  expect((await listGestures()).length).toBeLessThanOrEqual(8);
  const backPageTexts = cards.pageTexts.filter((_text, index) => index % 2 === 1);
  expect(cards.pageTexts).toHaveLength(11);
  expect(backPageTexts.join('').trim()).toBe('');
  expect((await smtp.takeMessage(email)).subject).toMatch(/15:00–15:15 Uhr: Ahornweg 1$/);
  await waitForSync(page);
  const appointments = await district.readRows<{ propertyId: string; start: Date }>('appointment', {
    userId: district.colleague.id,
  });
  const startTimes = Object.fromEntries(
    appointments.map(({ propertyId, start }) => [
      houseNumbersById.get(propertyId),
      toLocalTime(start),
    ]),
  );
  expect(startTimes).toMatchObject({
    3: '08:00',
    25: '10:45',
    24: '11:00',
    2: '13:45',
    1: '15:00',
  });
});
