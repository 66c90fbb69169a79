import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { isSurveyNoticeShort } from '../../domain/statutoryChecks/surveyNotice';
import { useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { CardWarning } from '../monthEnd/CardWarning';

interface ShortNoticeBannerProps {
  surveyDate: string;
  /** Undefined while the survey has not been announced. */
  announcedOn?: string;
  /** A list card has room only for the text. */
  isInCard?: boolean;
}

export function ShortNoticeBanner({
  surveyDate,
  announcedOn,
  isInCard,
}: ShortNoticeBannerProps): ReactElement | null {
  const { t } = useTranslation('statutoryChecks');
  const today = useToday();
  const state = useRecord('district', useSession().user.districtId)?.federalState ?? null;
  if (surveyDate < today || !isSurveyNoticeShort(announcedOn ?? today, surveyDate, state))
    return null;
  if (isInCard) return <CardWarning lines={[t('shortNotice')]} />;
  return <Banner tone="warning" message={t('shortNotice')} />;
}
