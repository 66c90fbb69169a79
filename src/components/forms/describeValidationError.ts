import type { ValidationError } from 'yup';
import { createFormat } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import { selectLanguage } from '../../i18n/language';

function describeLimit(bound: 'min' | 'max', params: Record<string, unknown>): string {
  const { formatNumber } = createFormat(selectLanguage([i18n.language]));
  const { value, more, less } = params;
  const options = { limit: formatNumber(Number(params[bound] ?? more ?? less)) };
  if (typeof value === 'string') return i18n.t(`validation.${bound}Length`, options);
  if (Array.isArray(value)) return i18n.t(`validation.${bound}Items`, options);
  if (more !== undefined) return i18n.t('validation.moreThan', options);
  if (less !== undefined) return i18n.t('validation.lessThan', options);
  return i18n.t(`validation.${bound}`, options);
}

export function describeValidationError({
  type,
  path,
  message,
  params = {},
}: ValidationError): string {
  // Technical messages start with the field's path. Any other was written for users.
  if (!message.startsWith(`${path} `)) return message;
  if (params.originalValue == null || params.originalValue === '')
    return i18n.t('validation.required');

  switch (type) {
    case 'min':
    case 'max':
      return describeLimit(type, params);
    case 'email':
    case 'date':
    case 'integer':
      return i18n.t(`validation.${type}`);
    default:
      return i18n.t(params.type === 'number' ? 'validation.notANumber' : 'validation.invalid');
  }
}
