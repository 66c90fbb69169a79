import * as yup from 'yup';

export const CHARTS_OF_ACCOUNTS = ['SKR03', 'SKR04'] as const;
export type ChartOfAccounts = (typeof CHARTS_OF_ACCOUNTS)[number];

/** DATEV's range beside ledger accounts of four digits. */
export const DEBTOR_ACCOUNTS = { first: 10_000, last: 69_999 } as const;

function buildIntegerSchema(min: number, max: number): yup.NumberSchema<number> {
  return yup.number().integer().min(min).max(max).required();
}

/** What the tax adviser tells the firm. */
export const datevSettingsSchema = yup.object({
  adviserNo: buildIntegerSchema(1001, 9_999_999),
  clientNo: buildIntegerSchema(1, 99_999),
  chart: yup.string().oneOf(CHARTS_OF_ACCOUNTS).required(),
  fiscalYearStartMonth: buildIntegerSchema(1, 12),
  /** New debtors get no lower account, so that they overwrite none that the adviser has. */
  firstDebtorAccount: buildIntegerSchema(DEBTOR_ACCOUNTS.first, DEBTOR_ACCOUNTS.last),
  /** Null for the chart's own. An adviser who books the bank's data names a clearing account. */
  bankAccount: buildIntegerSchema(1000, 9999).nullable(),
});

export type DatevSettings = yup.InferType<typeof datevSettingsSchema>;
