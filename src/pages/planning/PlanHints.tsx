import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { formatPeriod } from '../../domain/dates/period';
import type { StreetPlan } from '../../domain/planning/streetPlan';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { LoanHint } from '../district/LoanHint';
import { ShortNoticeBanner } from '../statutoryChecks/ShortNoticeBanner';
import { FederalStatePrompt } from './FederalStatePrompt';

export function PlanHints({ plan }: { plan: StreetPlan }): ReactElement {
  const { t } = useTranslation('planning');
  const { formatShortDate } = useFormat();
  const { stops, unscheduledHouses } = plan;
  const users = [...new Set(stops.map(({ user }) => user))];
  const dates = [...new Set(stops.map(({ date }) => date))].sort();
  const [firstDate] = dates;
  const lastDate = dates.at(-1);
  const [surveyDate] = stops
    .flatMap(({ date, tasks }) => (tasks.includes('survey') ? date : []))
    .sort();

  return (
    <>
      <FederalStatePrompt />
      {firstDate && lastDate && firstDate < lastDate ? (
        <Banner
          message={joinDetails([
            t('dayCount', { count: dates.length }),
            formatPeriod({ firstDate, lastDate }, formatShortDate),
          ])}
        />
      ) : null}
      {users.map((user) => (
        <LoanHint
          key={user.id}
          user={user}
          properties={stops.filter((stop) => stop.user === user).map(({ house }) => house)}
        />
      ))}
      {surveyDate ? <ShortNoticeBanner surveyDate={surveyDate} /> : null}
      {unscheduledHouses.length > 0 && (
        <Banner tone="warning" message={t('unscheduled', { count: unscheduledHouses.length })} />
      )}
    </>
  );
}
