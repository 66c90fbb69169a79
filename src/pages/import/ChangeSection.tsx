import type { ReactElement } from 'react';
import type { DecreeRow } from '../../domain/decrees/decreeRow';
import type { ImportChange, ImportPreview } from '../../domain/import/importProtocol';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { useFieldText } from '../changes/useFieldText';
import { useDecreeText } from '../decrees/useDecreeText';
import { PagedSection } from './PagedSection';
import { useInstallationTitle } from './useInstallationTitle';

export function ChangeSection({
  changes,
  changeCount,
}: Pick<ImportPreview, 'changes' | 'changeCount'>): ReactElement {
  const { t } = useTranslation('import');
  const { formatNumber } = useFormat();
  const { getEntityLabel, getFieldLabel, getTaskLabel } = useRecordLabels();
  const { formatAnnualPeriods } = useDecreeText();
  const getInstallationTitle = useInstallationTitle();
  const fieldTexts = {
    property: useFieldText('property'),
    contact: useFieldText('contact'),
    installation: useFieldText('installation'),
    decree: useFieldText('decree'),
  };

  function describeSubject({ entity, address, subject }: ImportChange): string {
    const { unit, name, kind } = subject;
    if (entity === 'decree') return joinDetails([address, unit, getEntityLabel(entity)]);
    return joinDetails([address, unit, kind ? getInstallationTitle({ ...subject, kind }) : name]);
  }

  function formatValue(entity: ImportChange['entity'], name: string, value: unknown): string {
    if (name === 'unitId') return String(value);
    if (name !== 'decreeRows') return fieldTexts[entity].formatFieldValue(name, value);
    const rows = (value ?? []) as DecreeRow[];
    return rows
      .map((row) => `${getTaskLabel(row.task)} ${formatAnnualPeriods(row.periods)}`)
      .join('; ');
  }

  function describeEffect({ entity, outcome, otherAddress, fields }: ImportChange): string {
    if (otherAddress) return t('changes.furtherProperty', { address: otherAddress });
    const takesInvoices = fields.some(({ name }) => name === 'isInvoiceRecipient');
    if (outcome === 'created' && takesInvoices) return t('changes.newInvoiceRecipient');
    if (outcome !== 'updated') return t(`changes.${outcome}`);
    const lines = fields.map(({ name, before, after }) =>
      t(before === null || before === '' ? 'changes.newField' : 'changes.field', {
        label: getFieldLabel(entity, name),
        before: formatValue(entity, name, before),
        after: formatValue(entity, name, after),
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
