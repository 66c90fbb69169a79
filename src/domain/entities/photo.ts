import { photoEditsSchema } from '../photos/photoEdits';
import { describeEntity } from './description';
import { field, optional } from './fields';
import { INSTALLATION_KINDS } from './installation';

export const photo = describeEntity(
  {
    propertyId: field.propertyId(),
    installationId: field.reference('installation', 'cascade'),
    defectId: optional(field.reference('defect', 'clear')),
    area: field.choice(INSTALLATION_KINDS),
    /** Byte for byte what the camera or the library delivered. */
    originalUri: field.file(),
    /** An upright JPEG of limited size with `edits`, if any. Null until it has been rendered. */
    editedUri: optional(field.file()),
    thumbnailUri: optional(field.file()),
    edits: optional(field.json(photoEditsSchema)),
    takenAt: field.timestamp(),
    /** Whether the server holds all of the photo's files. */
    uploaded: field.flag(),
  },
  {
    scope: 'property',
    serverFields: ['uploaded'],
    mergeGroups: [['edits', 'editedUri', 'thumbnailUri']],
  },
);
