import type { ReactElement } from 'react';
import type { Revision } from '../../../domain/entities/measurement';
import type { EntityRecord } from '../../../domain/entities/registry';
import { describeMeasurement } from '../../../domain/measurement/describeMeasurement';
import { useFormat } from '../../../hooks/useFormat';
import { useRecordLabels } from '../../../hooks/useRecordLabels';
import { useTranslation } from '../../../hooks/useTranslation';
import { useFieldText } from '../../changes/useFieldText';
import { ValueRows } from './ValueRows';

type Measurement = EntityRecord<'measurement'>;
type State = Omit<Revision, 'replacedAt'>;

/** For each correction, newest first, the earlier content of the rows that it changed. */
export function RevisionSections({ measurement }: { measurement: Measurement }): ReactElement {
  const { t } = useTranslation(['measurement', 'records']);
  const { language, formatDateTime } = useFormat();
  const { getFieldLabel, getValueLabel } = useRecordLabels();
  const { formatFieldValue } = useFieldText('installation');
  const { type, revisions } = measurement;

  function mapTextsByLabel(state: State): Map<string, string> {
    const { verdict, valueRows, checkRows } = describeMeasurement(
      { ...state, type, repeatDueOn: null },
      language,
    );
    return new Map([
      [t('records:fields.verdict'), getValueLabel('verdict', verdict)],
      ...valueRows.map(({ label, value }) => [label, value] as const),
      ...checkRows.map(({ label, result }) => [label, result] as const),
      ...Object.entries(state.appliance ?? {}).map(
        ([field, value]) =>
          [getFieldLabel('installation', field), formatFieldValue(field, value)] as const,
      ),
      [t('records:fields.notes'), state.notes ?? ''],
    ]);
  }

  const sections = revisions.map((revision, index) => {
    const successor = revisions[index + 1] ?? measurement;
    const before = mapTextsByLabel({
      ...revision,
      appliance: revision.appliance ?? successor.appliance,
    });
    const after = mapTextsByLabel(successor);
    const rows = [...new Set([...before.keys(), ...after.keys()])]
      .filter((label) => before.get(label) !== after.get(label))
      .map((label) => ({ label, value: before.get(label) || '–' }));
    const title = t('detail.beforeCorrection', { date: formatDateTime(revision.replacedAt) });
    return rows.length > 0 && <ValueRows key={index} title={title} rows={rows} />;
  });
  return <>{sections.reverse()}</>;
}
