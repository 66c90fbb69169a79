import { sql, type Expression } from 'kysely';
import type { Database } from '../database/schema';
import { DOCUMENT_LANGUAGES } from '../domain/entities/district';
import { FORM_TEMPLATE_NAMES } from '../domain/forms/formTemplates';
import { i18n } from '../i18n/i18n';
import type { Language } from '../i18n/language';
import { createRecordLabels } from '../i18n/recordLabels';
import type { SearchLabels } from './documentKind';
import type { Locale } from './frame/locale';

const INVOICE_KINDS = ['invoice', 'feeInvoice', 'cancellation'] as const;
const INVOICE_KIND = sql<string>`case
  when "cancelsInvoiceId" is not null then 'cancellation'
  when "isStatutoryFee" then 'feeInvoice'
  else 'invoice' end`;

/** The expression of the index `formDoc_subject`. */
const FORM_SUBJECT = sql<string>`json_extract("fields", '$.subject')`;

export async function loadInvoiceLabels(appLanguage: Language): Promise<SearchLabels[]> {
  const getListLabel = i18n.getFixedT(appLanguage, 'documents', 'kinds');
  return buildKindLabels(INVOICE_KIND, INVOICE_KINDS, {
    getListLabel: (kind) => getListLabel(kind === 'cancellation' ? kind : 'invoice'),
    getPrintedTitle: (kind, t) => t(`invoice.${kind}`),
  });
}

export async function loadFormLabels(appLanguage: Language, db: Database): Promise<SearchLabels[]> {
  const { getValueLabel } = createRecordLabels(appLanguage);
  const templateLabels = buildKindLabels(sql.ref('template'), FORM_TEMPLATE_NAMES, {
    getListLabel: (template) => getValueLabel('formTemplate', template),
    getPrintedTitle: (template, t) => t(`forms.titles.${template}`),
  });
  // A signed form never changes, so the subjects of stored forms cannot join their `searchText`.
  const forms = await db
    .selectFrom('formDoc')
    .select(FORM_SUBJECT.as('subject'))
    .distinct()
    .where(FORM_SUBJECT, '>', '')
    .execute();
  const labels = forms.map(({ subject }) => ({ value: subject, text: subject }));
  return [...templateLabels, { expression: FORM_SUBJECT, labels }];
}

/** What the list calls each kind, and what a PDF calls it in the language of its row. */
function buildKindLabels<Kind extends string>(
  expression: Expression<string>,
  kinds: readonly Kind[],
  texts: { getListLabel(kind: Kind): string; getPrintedTitle(kind: Kind, t: Locale['t']): string },
): SearchLabels[] {
  const listLabels = kinds.map((kind) => ({ value: kind, text: texts.getListLabel(kind) }));
  const printedTitles = DOCUMENT_LANGUAGES.flatMap((language) =>
    kinds.map((kind) => ({
      value: `${language}:${kind}`,
      text: texts.getPrintedTitle(kind, i18n.getFixedT(language, 'letters')),
    })),
  );
  return [
    { expression, labels: listLabels },
    { expression: sql`("language" || ':' || ${expression})`, labels: printedTitles },
  ];
}
