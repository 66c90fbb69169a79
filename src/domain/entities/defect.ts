import { isDueAtOnce } from '../defects/deadline';
import { LIMITS } from '../limits';
import { describeEntity } from './description';
import { field, optional } from './fields';
import { INSTALLATION_KINDS } from './installation';

export const DEFECT_AREAS = [...INSTALLATION_KINDS, 'gasInstallation', 'other'] as const;
export type DefectArea = (typeof DEFECT_AREAS)[number];

export const DEFECT_SEVERITIES = ['minor', 'major', 'danger'] as const;
export type DefectSeverity = (typeof DEFECT_SEVERITIES)[number];

export const defect = describeEntity(
  {
    propertyId: field.propertyId(),
    installationId: optional(field.reference('installation', 'clear')),
    measurementId: optional(field.reference('measurement', 'clear')),
    userId: optional(field.userId()),
    area: field.choice(DEFECT_AREAS),
    severity: field.choice(DEFECT_SEVERITIES),
    /** The catalogue entry that `text` came from; null for free text. */
    catalogueCode: optional(field.text()),
    text: field.requiredText(LIMITS.longTextLength),
    foundOn: field.date(),
    deadline: field.date(),
    closedOn: optional(field.date()),
    closingNote: optional(field.longText()),
  },
  {
    scope: 'property',
    mergeGroups: [['catalogueCode', 'text']],
    deriveFields: ({ severity, foundOn }) => (isDueAtOnce(severity) ? { deadline: foundOn } : {}),
  },
);
