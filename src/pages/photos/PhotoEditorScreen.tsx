import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import RotateRight from 'iconsax-react-nativejs/dist/cjs/RotateRight';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { IconButton, Screen } from '../../components';
import type { TextMark } from '../../domain/drawing/marks';
import { MARK_SIZES } from '../../domain/drawing/tools';
import type { EntityRecord } from '../../domain/entities/registry';
import { IMAGE_SIDES } from '../../domain/photos/imageFormat';
import {
  getCanvasSize,
  mirrorPhoto,
  NO_PHOTO_EDITS,
  rotatePhoto,
  type Orientation,
  type PhotoEdits,
} from '../../domain/photos/photoEdits';
import { useFormat } from '../../hooks/useFormat';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useRecord } from '../../hooks/useRecord';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import type { SizedImage } from '../../ports/photos';
import type { FormDraft } from '../../services/drafts/formDraft';
import { renderOriginal } from '../../services/photos/photoFiles';
import { savePhotoEdits } from '../../services/photos/photos';
import { DrawingEditor } from '../drawing/DrawingEditor';
import type { Toolset } from '../drawing/DrawingToolbar';
import { MarksSvg } from '../drawing/MarksSvg';
import { DarkTheme } from '../drawing/MediaScreen';
import { MirrorIcon } from '../drawing/toolIcons';
import { useEditHistory } from '../drawing/useEditHistory';
import { useViewCapture } from '../drawing/useViewCapture';
import { DeletedRecordScreen } from '../property/PropertyFileGate';
import { getPhotoDraftKey } from './photoDraft';
import { PhotoPlaceholder } from './PhotoPlaceholder';
import { isTimestampMark } from './timestampMark';
import { usePhotoImage } from './usePhotoImage';

const TOOLSET: Toolset = {
  tools: ['pen', 'arrow', 'text', 'eraser'],
  colors: ['red', 'yellow', 'white', 'black'],
};

export function PhotoEditorScreen(): ReactElement {
  const photo = useRecord('photo', useRouteParams<'PhotoEditor'>().photoId);
  if (photo === null) return <DeletedRecordScreen />;
  return (
    <DarkTheme>
      {photo ? <PhotoEditorLoader photo={photo} /> : <Screen title="" isLoading />}
    </DarkTheme>
  );
}

function PhotoEditorLoader({ photo }: { photo: EntityRecord<'photo'> }): ReactElement {
  const { t } = useTranslation('photos');
  const original = usePhotoImage(photo, 'unedited');
  // One field, so that a restored draft never mixes its marks with another orientation.
  const baseValues = { edits: photo.edits ?? NO_PHOTO_EDITS };
  const draft = useFormDraft(getPhotoDraftKey(photo.id), baseValues, photo);
  if (original.image && draft)
    return <PhotoEditor photo={photo} image={original.image} draft={draft} />;
  return (
    <Screen title={t('editor.title')} isScrollable={false}>
      <PhotoPlaceholder {...original} />
    </Screen>
  );
}

interface PhotoEditorProps {
  photo: EntityRecord<'photo'>;
  image: SizedImage;
  draft: FormDraft<{ edits: PhotoEdits }>;
}

function PhotoEditor({ photo, image, draft }: PhotoEditorProps): ReactElement {
  const { t } = useTranslation('photos');
  const session = useSession();
  const { formatDateTime } = useFormat();
  const { captureElement, captureImage } = useViewCapture();
  const history = useEditHistory(draft);
  const { edits } = history.values;
  const drawing = { marks: edits.marks, canvasSize: getCanvasSize(image, edits.quarterTurns) };
  const hasTimestamp = edits.marks.some((mark) => isTimestampMark(mark, photo.takenAt));

  function changeEdits(changes: Partial<PhotoEdits>): void {
    history.applyEdit({ edits: { ...edits, ...changes } });
  }

  function addTimestamp(): void {
    const mark: TextMark = {
      id: session.platform.cryptography.createUuid(),
      kind: 'text',
      text: formatDateTime(photo.takenAt),
      color: 'white',
      size: MARK_SIZES.thin.text,
      x: drawing.canvasSize.width,
      y: drawing.canvasSize.height,
    };
    changeEdits({ marks: [...edits.marks, mark] });
  }

  function removeTimestamp(): void {
    changeEdits({ marks: edits.marks.filter((mark) => !isTimestampMark(mark, photo.takenAt)) });
  }

  async function flattenEdits(): Promise<Uint8Array> {
    const { uri, ...pixelSize } = await renderOriginal(session, photo, IMAGE_SIDES.edited, edits);
    if (edits.marks.length === 0) return session.platform.fileSystem.readUri(uri);
    const children = <MarksSvg {...drawing} />;
    return captureImage({ pixelSize, format: 'jpg', backgroundUri: uri, children });
  }

  async function savePhoto(): Promise<void> {
    if (!draft.getChanges(history.values).edits) return draft.discard();
    await savePhotoEdits(draft.bindSession(session), photo.id, edits, await flattenEdits());
  }

  return (
    <>
      {captureElement}
      <DrawingEditor
        title={t('editor.title')}
        drawing={drawing}
        background={<OrientedImage image={image} orientation={edits} />}
        toolset={TOOLSET}
        history={history}
        commands={
          <>
            <IconButton
              icon={Clock}
              variant="neutral"
              label={t('editor.timestamp')}
              isSelected={hasTimestamp}
              onPress={hasTimestamp ? removeTimestamp : addTimestamp}
            />
            <IconButton
              icon={RotateRight}
              variant="neutral"
              label={t('editor.rotate')}
              onPress={() => changeEdits(rotatePhoto(edits, image))}
            />
            <IconButton
              icon={MirrorIcon}
              variant="neutral"
              label={t('editor.mirror')}
              onPress={() => changeEdits(mirrorPhoto(edits, image))}
            />
          </>
        }
        onMarksChange={(marks) => changeEdits({ marks })}
        onSave={savePhoto}
      />
    </>
  );
}

/** Shows a turn or a mirror at once, as a transform. The pixels change only on saving. */
function OrientedImage({
  image,
  orientation,
}: {
  image: SizedImage;
  orientation: Orientation;
}): ReactElement {
  const { isMirrored, quarterTurns } = orientation;
  const uprightSize = getCanvasSize(image, 0);
  const canvasSize = getCanvasSize(image, quarterTurns);
  return (
    <Image
      source={{ uri: image.uri }}
      resizeMode="stretch"
      fadeDuration={0}
      style={{
        ...uprightSize,
        position: 'absolute',
        left: (canvasSize.width - uprightSize.width) / 2,
        top: (canvasSize.height - uprightSize.height) / 2,
        transform: [{ rotate: `${90 * quarterTurns}deg` }, { scaleX: isMirrored ? -1 : 1 }],
      }}
    />
  );
}
