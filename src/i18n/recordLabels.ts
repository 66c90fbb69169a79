import { records as german } from './de/records';
import { records as english } from './en/records';
import type { Language } from './language';

type Records = typeof english;
type LabeledEntity = keyof Records['entities'];
type Labels = Partial<Record<string, string>>;

export type EnumName = keyof Records['values'];
export type EnumValue<Name extends EnumName> = keyof Records['values'][Name] & string;

export interface RecordLabels {
  getEntityLabel(entity: LabeledEntity): string;
  getFieldLabel(entity: LabeledEntity, field: string): string;
  getValueLabel<Name extends EnumName>(enumName: Name, value: EnumValue<Name>): string;
  /** The options of a choice: `values`, or all values of the enum. */
  getOptions<Name extends EnumName, Value extends EnumValue<Name> = EnumValue<Name>>(
    enumName: Name,
    values?: readonly Value[],
  ): { value: Value; label: string }[];
  /** A task that is free text is its own label. */
  getTaskLabel(task: string): string;
  /** The label of `value` if the field holds an enum, otherwise `value` itself. */
  getFieldValueLabel(entity: LabeledEntity, field: string, value: string): string;
}

/** Fields whose enum is named neither `<entity><Field>` nor `<field>`. */
const ENUM_NAMES_BY_FIELD: Partial<Record<string, EnumName>> = {
  tasks: 'task',
  undatedTasks: 'task',
  mainHeatSource: 'heatSource',
  area: 'defectArea',
  severity: 'defectSeverity',
  result: 'detectorResult',
  failedChecks: 'detectorCheck',
  item: 'energyLawItem',
  language: 'documentLanguage',
  template: 'formTemplate',
  energyLawCheckStatus: 'energyLawStatus',
  formDocStatus: 'formStatus',
  reviewFlagReason: 'reviewReason',
};

function findLabel(labels: Labels | undefined, key: string): string | undefined {
  return labels && Object.hasOwn(labels, key) ? labels[key] : undefined;
}

export function createRecordLabels(language: Language): RecordLabels {
  const records = language === 'de' ? german : english;
  const enums: Partial<Record<string, Labels>> = records.values;
  const entityFields: Partial<Record<string, Labels>> = records.entityFields;

  function getValueLabel(enumName: string, value: string): string {
    return findLabel(enums[enumName], value) ?? value;
  }

  return {
    getEntityLabel: (entity) => records.entities[entity],
    getFieldLabel: (entity, field) =>
      findLabel(entityFields[entity], field) ??
      findLabel(records.fields, field) ??
      records.otherField,
    getValueLabel,
    getOptions: (enumName, values = Object.keys(records.values[enumName]) as never[]) =>
      values.map((value) => ({ value, label: getValueLabel(enumName, value) })),
    getTaskLabel: (task) => getValueLabel('task', task),
    getFieldValueLabel: (entity, field, value) => {
      const qualifiedName = entity + field.charAt(0).toUpperCase() + field.slice(1);
      const enumName = [qualifiedName, field]
        .map((name) => ENUM_NAMES_BY_FIELD[name] ?? name)
        .find((name) => name in enums);
      return enumName ? getValueLabel(enumName, value) : value;
    },
  };
}
