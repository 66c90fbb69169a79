import type { ReactElement } from 'react';
import {
  Banner,
  FormChoiceField,
  FormNumberField,
  FormSection,
  FormTextField,
  FullRow,
  useFieldProps,
  useFormValues,
} from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import {
  getEarliestSurveyDate,
  type SurveyStart,
} from '../../domain/statutoryChecks/surveyHistory';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';
import type { CheckValues } from './checkForm';

interface CheckHeadProps {
  start: SurveyStart;
  forms: readonly EntityRecord<'acceptanceForm'>[];
}

/** What each kind of check asks before the installations. */
export function CheckHead({ start, forms }: CheckHeadProps): ReactElement | null {
  const { t } = useTranslation('statutoryChecks');
  const getFieldProps = useFieldProps('statutoryCheck');

  switch (useFormValues<CheckValues>().kind) {
    case 'survey':
      return <SurveyHead {...start} />;
    case 'acceptance':
      if (forms.length === 0) return <Banner message={t('editor.noForms')} />;
      return (
        <FormSection>
          <FullRow>
            <FormChoiceField
              name="acceptanceFormId"
              label={getFieldProps('usedForm').label}
              options={forms.map(({ id, title }) => ({ value: id, label: title }))}
              isClearable
            />
          </FullRow>
        </FormSection>
      );
    case 'causeCheck':
      return (
        <FormSection>
          <FormTextField {...getFieldProps('cause')} isMultiline />
          <FormNumberField
            {...getFieldProps('minutes')}
            unit={t('editor.minutes')}
            hint={t('editor.minutesHint')}
          />
        </FormSection>
      );
  }
}

function SurveyHead({
  earlierParts: [firstPart],
  tooRecentSurveyDate,
}: SurveyStart): ReactElement | null {
  const { t } = useTranslation('statutoryChecks');
  const { formatDate } = useFormat();
  const getFieldProps = useFieldProps('statutoryCheck');
  if (firstPart) {
    const message = t('editor.continues', { date: formatDate(firstPart.date) });
    return <Banner tone="accent" message={message} />;
  }
  if (!tooRecentSurveyDate) return null;
  return (
    <>
      <EarlySurveyBanner lastSurveyDate={tooRecentSurveyDate} />
      <FormSection>
        <FullRow>
          <FormTextField {...getFieldProps('earlyReason')} />
        </FullRow>
      </FormSection>
    </>
  );
}

export function EarlySurveyBanner({ lastSurveyDate }: { lastSurveyDate: string }): ReactElement {
  const { t } = useTranslation('statutoryChecks');
  const { formatDate } = useFormat();
  const dates = {
    lastDate: formatDate(lastSurveyDate),
    earliestDate: formatDate(getEarliestSurveyDate(lastSurveyDate)),
  };
  return <Banner tone="warning" message={t('tooEarly', dates)} />;
}
