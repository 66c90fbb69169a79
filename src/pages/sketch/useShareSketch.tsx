import type { ReactNode } from 'react';
import { useBusyAction } from '../../components';
import { getRecord } from '../../database/queries/records';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import { scaleToLongSide } from '../../domain/drawing/geometry';
import type { Mark } from '../../domain/drawing/marks';
import { getContentBox, SKETCH_SIZE } from '../../domain/drawing/sketch';
import { MEDIA_TYPES } from '../../domain/files/fileKey';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { MarksSvg } from '../drawing/MarksSvg';
import { useViewCapture } from '../drawing/useViewCapture';

const IMAGE_LONG_SIDE = 1600;

interface SketchSharing {
  captureElement: ReactNode;
  isSharing: boolean;
  shareSketch(): Promise<void>;
}

/** Hands `marks` to the share sheet as a PNG named after the address. */
export function useShareSketch(propertyId: string, marks: readonly Mark[]): SketchSharing {
  const { platform, store } = useSession();
  const { getEntityLabel } = useRecordLabels();
  const { captureElement, captureImage } = useViewCapture();

  const [shareSketch, isSharing] = useBusyAction(async () => {
    const property = await getRecord(store.db, 'property', propertyId);
    const title = `${getEntityLabel('roofSketch')} ${formatStreetLine(property)}`;
    const box = getContentBox(marks);
    const bytes = await captureImage({
      pixelSize: scaleToLongSide(box, IMAGE_LONG_SIDE),
      format: 'png',
      children: <MarksSvg marks={marks} canvasSize={SKETCH_SIZE} box={box} />,
    });
    const uri = await platform.fileSystem.writeCacheFile(`${title}.png`, bytes);
    await platform.sharing.shareFile({ uri, mediaType: MEDIA_TYPES.png, title });
  });

  return { captureElement, isSharing, shareSketch };
}
