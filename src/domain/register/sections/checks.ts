import { isInPeriod } from '../../dates/period';
import type { CheckKind } from '../../entities/statutoryCheck';
import { getFirstPartId } from '../../statutoryChecks/surveyHistory';
import type { HouseRecords } from '../houseRecords';
import { attachVoidDates, sortEntries, type RegisterEntry } from '../registerEntry';
import { isVoidListed, type RegisterYear } from '../registerYear';
import { summarizeDoneWork } from './doneWork';
import { listLetterEntries } from './letters';

const LISTED_SURVEY_COUNT = 2;

/** No. 4: the last two surveys by the year's end, each with its follow-ups. */
export function listSurveyEntries(house: HouseRecords, year: RegisterYear): RegisterEntry[] {
  const entries = listCheckEntries(house, 'survey', year);
  const surveyIds = new Map(house.statutoryCheck.map((check) => [check.id, getFirstPartId(check)]));
  const getSurveyKey = ({ key, values }: RegisterEntry): string | undefined =>
    surveyIds.get(key) ?? values.date;
  const surveyKeys = entries.filter(({ values }) => !values.voidedOn).map(getSurveyKey);
  const listedKeys = [...new Set(surveyKeys)].slice(-LISTED_SURVEY_COUNT);
  return entries.filter(
    (entry) => entry.values.voidedOn || listedKeys.includes(getSurveyKey(entry)),
  );
}

/** No. 7, with the reports to the authority. */
export function listCauseCheckEntries(house: HouseRecords, year: RegisterYear): RegisterEntry[] {
  return sortEntries([
    ...listCheckEntries(house, 'causeCheck', year),
    ...listLetterEntries(
      house,
      ({ matterType, date }) => matterType === 'causeCheck' && isInPeriod(date, year),
    ),
  ]);
}

/** All checks of `kind` by the year's end, with those of which only the date is known. */
export function listCheckEntries(
  house: HouseRecords,
  kind: CheckKind,
  year: RegisterYear,
): RegisterEntry[] {
  const checks = house.statutoryCheck.filter(
    (check) => check.kind === kind && check.date <= year.lastDate,
  );
  const recordedEntries = attachVoidDates(checks).map((check): RegisterEntry => ({
    key: check.id,
    kind,
    updatedAt: check.updatedAt,
    values: {
      date: check.date,
      result: check.result,
      cause: check.cause ?? check.earlyReason,
      text: check.usedForm?.title ?? null,
      installationIds: check.installationResults.map(({ installationId }) => installationId),
      performer: check.inspectorName,
      position: check.inspectorPosition,
      voidedOn: check.voidedOn,
    },
  }));
  const datedWork = house.workEntry.filter(
    ({ task, date, source }) =>
      task === kind && date <= year.lastDate && source !== 'statutoryCheck',
  );
  return sortEntries([...recordedEntries, ...summarizeDoneWork(house, datedWork, kind)]).filter(
    ({ values: { voidedOn = null } }) => !voidedOn || isVoidListed({ voidedOn }, year),
  );
}
