import { isEntityName } from '../domain/entities/registry';
import { AppError } from '../domain/errors/appError';
import { i18n, NAMESPACES } from '../i18n/i18n';
import { selectLanguage } from '../i18n/language';
import { createRecordLabels } from '../i18n/recordLabels';

/** The text that users see for `error`: the key `errors.<code>` of any namespace. */
export function describeError(error: unknown): string {
  const defaultValue = i18n.t('errors.unexpected');
  if (!(error instanceof AppError)) return defaultValue;

  const { code, params } = error;
  const entity = String(params.entity);
  if (code === 'invalidRecord' && isEntityName(entity) && typeof params.field === 'string') {
    const { getFieldLabel } = createRecordLabels(selectLanguage([i18n.language]));
    return i18n.t('errors.invalidField', { field: getFieldLabel(entity, params.field) });
  }
  return i18n.t(`errors.${code}`, {
    ns: NAMESPACES,
    defaultValue,
    // `replace` keeps a param such as `lng` from being read as an option.
    replace: params,
    count: typeof params.count === 'number' ? params.count : undefined,
  });
}
