import { setUpSurveyFixture } from '../../../test/support/surveyFixture';
import { isSurveyNoticeShort } from '../../domain/statutoryChecks/surveyNotice';
import { buildNoticeText } from '../../domain/notices/noticeText';
import { listNotices } from '../notices/listNotices';

const { fixture, addEmployee } = setUpSurveyFixture();

describe('the notice of a survey', () => {
  test.each([
    [true, 'Lena Brodersen'],
    [false, 'Jonas Albers'],
  ])('of an employee with isDeputy %s names %s', async (isDeputy, name) => {
    const { user } = await addEmployee(isDeputy);
    const { id } = await fixture.house.planAppointment(['survey']);
    await fixture.house.session.store.write((writer) =>
      writer.updateRecord('appointment', id, { userId: user.id }),
    );

    const [draft] = await listNotices(fixture.house.session.store.db, [id]);

    expect(buildNoticeText('de', draft).paragraphs).toContain(
      `Die Feuerstättenschau führt ${name} durch.`,
    );
  });

  test.each([
    ['five Werktage, with a Saturday', '2027-03-10', '2027-03-17', false],
    ['four Werktage', '2027-03-10', '2027-03-16', true],
    ['Good Friday and Easter Monday', '2027-03-24', '2027-04-01', true],
  ])('with %s between', (_title, announcedOn, surveyDate, isShort) => {
    expect(isSurveyNoticeShort(announcedOn, surveyDate, 'HH')).toBe(isShort);
  });
});
