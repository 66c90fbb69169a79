import * as yup from 'yup';
import { datevSettingsSchema } from '../banking/datevSettings';
import { FEDERAL_STATES } from '../calendar/holidays';
import { authorityFields } from '../documents/authority';
import { describeEntity } from './description';
import { field, optional, withDefault } from './fields';
import { FUELS } from './installation';
import { dateSchema } from './schemas';

export const DOCUMENT_LANGUAGES = ['de', 'en'] as const;
export type DocumentLanguage = (typeof DOCUMENT_LANGUAGES)[number];

const lossLimitSchema = yup.object({
  fuel: yup.string().oneOf(FUELS).defined(),
  limit_pct: yup.number().min(0).max(100).defined(),
});

const earlierTaxStatusSchema = yup.object({
  /** The first day of the next status. */
  changedOn: dateSchema,
  smallBusiness: yup.boolean().defined(),
});

/** The record's id is the district's id. */
export const district = describeEntity(
  {
    name: field.requiredText(),
    firmName: optional(field.text()),
    ownerName: optional(field.text()),
    /** The form of "bevollmächtigte(r) Bezirksschornsteinfeger(in)" that the letterhead carries. */
    officialTitle: optional(field.choice(['masculine', 'feminine'])),
    /** The Handwerkskammer with which the firm is registered. */
    chamber: optional(field.text()),
    street: optional(field.text()),
    houseNo: optional(field.text()),
    postcode: optional(field.text()),
    city: optional(field.text()),
    /** Decides the public holidays. */
    federalState: optional(field.choice(FEDERAL_STATES)),
    phone: optional(field.text()),
    email: optional(field.text()),
    website: optional(field.text()),
    logoUri: optional(field.file()),
    ...authorityFields,
    taxNumber: optional(field.text()),
    vatId: optional(field.text()),
    smallBusiness: field.flag(),
    /** What `smallBusiness` was before each change, oldest first. */
    earlierTaxStatuses: field.list(earlierTaxStatusSchema, 100),
    defaultTaxRate: withDefault(field.decimal(), '0.19'),
    paymentTermDays: withDefault(field.integer(0, 365), 14),
    acceptsCash: field.flag(true),
    bankName: optional(field.text()),
    iban: optional(field.text()),
    bic: optional(field.text()),
    creditorId: optional(field.text()),
    datevSettings: optional(field.json(datevSettingsSchema)),
    documentLanguage: withDefault(field.choice(DOCUMENT_LANGUAGES), 'de'),
    /** The Rechtsbehelfsbelehrung of new decrees; null for the default text. */
    legalRemedyText: optional(field.longText()),
    coLimit_ppm: withDefault(field.integer(1, 10_000), 1000),
    lossUncertainty_pct: withDefault(field.real(0, 5), 0),
    /** For solid fuel, as percentages of the measured value. */
    dustUncertainty_pct: withDefault(field.real(0, 50), 0),
    coUncertainty_pct: withDefault(field.real(0, 50), 0),
    lossLimits: field.list(lossLimitSchema, FUELS.length),
  },
  {
    scope: 'district',
    mergeGroups: [['smallBusiness', 'earlierTaxStatuses']],
    serverOnlyActions: ['create', 'delete'],
  },
);
