import { packPath, unpackPath } from '../drawing/packedPath';
import { describeEntity } from './description';
import { field } from './fields';

/** `svgPath` is upright and fitted into this view box. It is stroked, not filled. */
export const SIGNATURE_VIEW_BOX = { width: 600, height: 200 } as const;

export const signature = describeEntity(
  {
    propertyId: field.propertyId(),
    signerName: field.requiredText(),
    svgPath: {
      ...field.requiredText(200_000),
      codec: { packText: packPath, unpackText: unpackPath },
    },
    signedAt: field.timestamp(),
  },
  { scope: 'property', finality: { isFinal: () => true } },
);
