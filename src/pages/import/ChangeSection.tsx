import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportChange, ImportPreview } from '../../domain/import/importProtocol';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useFieldText } from '../changes/useFieldText';
import { PagedSection } from './PagedSection';
import { useInstallationTitle } from './useInstallationTitle';

export function ChangeSection({
  changes,
  changeCount,
}: Pick<ImportPreview, 'changes' | 'changeCount'>): ReactElement {
  const { t } = useTranslation('import');
  const { formatNumber } = useFormat();
  const { getFieldLabel } = useRecordLabels();
  const getInstallationTitle = useInstallationTitle();
  const fieldTexts = {
    property: useFieldText('property'),
    contact: useFieldText('contact'),
    installation: useFieldText('installation'),
  };

  function describeSubject({ address, subject }: ImportChange): string {
    const { unit, name, kind } = subject;
    return joinDetails([address, unit, kind ? getInstallationTitle({ ...subject, kind }) : name]);
  }

  function describeEffect({ entity, outcome, otherAddress, fields }: ImportChange): string {
    if (otherAddress) return t('changes.furtherProperty', { address: otherAddress });
    const takesInvoices = fields.some(({ name }) => name === 'isInvoiceRecipient');
    if (outcome === 'created' && takesInvoices) return t('changes.newInvoiceRecipient');
    if (outcome !== 'updated') return t(`changes.${outcome}`);
    const formatValue = (name: string, value: unknown): string =>
      name === 'unitId' ? String(value) : fieldTexts[entity].formatFieldValue(name, value);
    const lines = fields.map(({ name, before, after }) =>
      t(before === null || before === '' ? 'changes.newField' : 'changes.field', {
        label: getFieldLabel(entity, name),
        before: formatValue(name, before),
        after: formatValue(name, after),
      }),
    );
    return lines.join('\n');
  }

  return (
    <PagedSection
      title={t('changes.title', { number: formatNumber(changeCount) })}
      items={changes}
      totalCount={changeCount}
      describeItem={(change) => ({
        label: describeSubject(change),
        detail: describeEffect(change),
      })}
    />
  );
}
