import type { ReactElement } from 'react';
import * as yup from 'yup';
import {
  EditorScreen,
  FormNumberField,
  FormSection,
  FormSegmentedControl,
  Screen,
} from '../../components';
import {
  CHARTS_OF_ACCOUNTS,
  datevSettingsSchema,
  DEBTOR_ACCOUNTS,
  type DatevSettings,
} from '../../domain/banking/datevSettings';
import { useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { updateFirm } from '../../services/firm/firmSettings';

const formSchema = yup.object({ datevSettings: datevSettingsSchema });

// An empty number field holds null, which the schema refuses.
const INITIAL_SETTINGS = {
  adviserNo: null,
  clientNo: null,
  chart: 'SKR03',
  fiscalYearStartMonth: 1,
  firstDebtorAccount: DEBTOR_ACCOUNTS.first,
  bankAccount: null,
} as unknown as DatevSettings;

export function DatevSettingsScreen(): ReactElement {
  const { t } = useTranslation('banking', { keyPrefix: 'datev' });
  const district = useRecord('district', useSession().user.districtId);
  if (!district) return <Screen title={t('settingsTitle')} isLoading />;

  const getFieldProps = (name: keyof DatevSettings): { name: string; label: string } => ({
    name: `datevSettings.${name}`,
    label: t(`fields.${name}`),
  });

  return (
    <EditorScreen
      title={t('settingsTitle')}
      draftKey="datevSettings"
      schema={formSchema}
      baseValues={{ datevSettings: district.datevSettings ?? INITIAL_SETTINGS }}
      record={district}
      onSave={(values, _changes, session) => updateFirm(session, values)}
    >
      <FormSection hint={t('setupMessage')}>
        <FormNumberField {...getFieldProps('adviserNo')} />
        <FormNumberField {...getFieldProps('clientNo')} />
        <FormSegmentedControl
          {...getFieldProps('chart')}
          options={CHARTS_OF_ACCOUNTS.map((value) => ({ value, label: t(`charts.${value}`) }))}
        />
        <FormNumberField {...getFieldProps('fiscalYearStartMonth')} hint={t('fiscalYearHint')} />
        <FormNumberField {...getFieldProps('firstDebtorAccount')} hint={t('debtorHint')} />
        <FormNumberField {...getFieldProps('bankAccount')} hint={t('bankAccountHint')} />
      </FormSection>
    </EditorScreen>
  );
}
