import { sql } from 'kysely';
import { getRecord } from '../../database/queries/records';
import { formatCityLine } from '../../domain/addresses/addressFormat';
import { formatIban } from '../../domain/banking/bankIdentifiers';
import { listAddressLines } from '../../domain/documents/parties';
import type { EntityValues } from '../../domain/entities/registry';
import { FORM_TEMPLATES, type FormField } from '../../domain/forms/formTemplates';
import { html, type Content } from '../../domain/text/html';
import type { SelfContainedKind } from '../documentKind';
import {
  renderFacts,
  renderParagraph,
  renderSection,
  renderSignature,
  splitAddress,
} from '../frame/blocks';
import { getLocale, type Locale } from '../frame/locale';
import type { Letter, Letterhead } from '../frame/page';
import { loadFormLabels } from '../searchLabels';

type FormDoc = EntityValues<'formDoc'>;

/** The wording of a form. The customer reads it on screen, and the PDF prints the same. */
export interface FormText {
  title: string;
  facts: [label: string, value: string][];
  clauses: { heading: string; text: string }[];
}

export function buildFormText(
  { issuer, language }: Pick<Letterhead, 'issuer' | 'language'>,
  form: Pick<FormDoc, 'template' | 'fields' | 'recipient'>,
): FormText {
  const locale = getLocale(language);
  const { t } = locale;
  const template = FORM_TEMPLATES[form.template];
  const firmAddress = `${issuer.street}, ${formatCityLine(issuer)}`;
  const params = {
    firm: issuer.firmName,
    contact: [firmAddress, issuer.phone, issuer.email].filter(Boolean).join(', '),
  };

  const facts: FormText['facts'] = [];
  const clauses: FormText['clauses'] = [];
  if (template.firmDetails.includes('creditorId')) {
    facts.push([t('forms.creditor'), `${issuer.firmName}\n${firmAddress}`]);
    facts.push([t('forms.creditorId'), issuer.creditorId]);
  }
  if (form.recipient) {
    const address = listAddressLines(form.recipient).join(', ');
    facts.push([t(`forms.signers.${template.signer}`), address]);
  }
  for (const field of template.fields) {
    const value = form.fields[field.name];
    // The place is printed under the signature.
    if (!value || field.name === 'place') continue;
    const label = t(`forms.fields.${field.name}`);
    if (field.type === 'longText') clauses.push({ heading: label, text: value });
    else facts.push([label, formatFieldValue(locale, field, value)]);
  }
  for (const clause of template.clauses) {
    clauses.push({
      heading: t(`forms.clauses.${clause}.heading`),
      text: t(`forms.clauses.${clause}.text`, params),
    });
  }
  return { title: t(`forms.titles.${form.template}`), facts, clauses };
}

export const formKind: SelfContainedKind<
  'formDoc',
  { form: FormDoc; signature: EntityValues<'signature'> | null }
> = {
  loadContent: async (db, form) => ({
    form,
    signature: form.signatureId ? await getRecord(db, 'signature', form.signatureId) : null,
  }),
  renderContent: (letterhead, { form, signature }) => buildFormLetter(letterhead, form, signature),
  getTitle: ({ language, template }) => getLocale(language).t(`forms.titles.${template}`),
  filters: { all: sql`true`, forms: sql`true`, drafts: sql`"status" = 'draft'` },
  loadSearchLabels: loadFormLabels,
};

function buildFormLetter(
  letterhead: Letterhead,
  form: FormDoc,
  signature: EntityValues<'signature'> | null,
): Letter {
  const locale = getLocale(letterhead.language);
  const { t, formatDate } = locale;
  const { title, facts, clauses } = buildFormText(letterhead, form);
  const date = form.issuedOn && formatDate(form.issuedOn);
  const signerRole = t(`forms.signers.${FORM_TEMPLATES[form.template].signer}`);
  const sections = clauses.map(
    ({ heading, text }) =>
      html`<div class="clauses">${renderSection(heading, renderParagraph(text))}</div>`,
  );
  return {
    title,
    recipient: form.recipient,
    isDraft: form.status === 'draft',
    references: [
      [t('frame.date'), date],
      [t('frame.customerNo'), form.customerNo],
      [t('frame.property'), splitAddress(form.propertyAddress)],
    ],
    body: [
      renderFacts(facts),
      sections.slice(0, -1),
      // A signature never stands alone on a page.
      html`<div class="together">
        ${sections.at(-1)}
        ${
          form.fields.signedOnPaper
            ? renderPaperOrigin(locale, form)
            : renderSignature(signature?.svgPath ?? null, [
                [form.fields.place, date].filter(Boolean).join(', '),
                signature ? `${signature.signerName} (${signerRole})` : signerRole,
              ])
        }
      </div>`,
    ],
  };
}

function renderPaperOrigin({ t, formatDate }: Locale, { fields }: FormDoc): Content {
  const { signedOnPaper, lastCollectedOn, place } = fields;
  return [
    renderFacts([
      [t('forms.fields.signedOnPaper'), signedOnPaper && formatDate(signedOnPaper)],
      [t('forms.fields.place'), place],
      [t('forms.fields.lastCollectedOn'), lastCollectedOn && formatDate(lastCollectedOn)],
    ]),
    renderParagraph(t('forms.paperOriginal'), 'small muted'),
  ];
}

function formatFieldValue(locale: Locale, field: FormField, value: string): string {
  switch (field.type) {
    case 'iban':
      return formatIban(value);
    case 'date':
      return locale.formatDate(value);
    case 'amount':
      return locale.formatMoney(value);
    case 'choice': {
      const option = field.options?.find((candidate) => candidate === value);
      return option ? locale.t(`forms.options.${option}`) : value;
    }
    default:
      return value;
  }
}
