import Export from 'iconsax-react-nativejs/dist/cjs/Export';
import type { ReactElement } from 'react';
import { IconButton, Screen } from '../../components';
import {
  computeSketchChanges,
  listMarks,
  NO_SKETCH_CHANGES,
  SKETCH_SIZE,
  toSketchPaths,
  type SketchChanges,
  type SketchPath,
} from '../../domain/drawing/sketch';
import { mergeById } from '../../domain/sync/mergeById';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import type { FormDraft } from '../../services/drafts/formDraft';
import { listSketchPaths, saveSketchChanges } from '../../services/sketch/roofSketch';
import { DrawingEditor } from '../drawing/DrawingEditor';
import type { Toolset } from '../drawing/DrawingToolbar';
import { useEditHistory } from '../drawing/useEditHistory';
import { PropertyFileGate } from '../property/PropertyFileGate';
import { GridPaper } from './GridPaper';
import { getSketchDraftKey } from './sketchDraft';
import { useShareSketch } from './useShareSketch';

const TOOLSET: Toolset = {
  tools: ['pen', 'line', 'text', 'stamp', 'eraser', 'move'],
  colors: ['black', 'red', 'blue', 'green'],
};

export function RoofSketchScreen(): ReactElement {
  const { propertyId } = useRouteParams<'RoofSketch'>();
  const storedPaths = useLocalQuery(listSketchPaths, propertyId);
  const draft = useFormDraft(getSketchDraftKey(propertyId), NO_SKETCH_CHANGES);
  if (!storedPaths || !draft) return <Screen title="" isLoading />;
  return (
    <PropertyFileGate propertyId={propertyId}>
      {() => <SketchEditor propertyId={propertyId} storedPaths={storedPaths} draft={draft} />}
    </PropertyFileGate>
  );
}

interface SketchEditorProps {
  propertyId: string;
  storedPaths: SketchPath[];
  draft: FormDraft<SketchChanges>;
}

function SketchEditor({ propertyId, storedPaths, draft }: SketchEditorProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { getEntityLabel } = useRecordLabels();
  const history = useEditHistory(draft);
  const marks = listMarks(mergeById(storedPaths, toSketchPaths(history.values)));
  const { captureElement, isSharing, shareSketch } = useShareSketch(propertyId, marks);

  async function saveSketch(): Promise<void> {
    await saveSketchChanges(session, propertyId, history.values);
    await draft.discard();
  }

  return (
    <>
      {captureElement}
      <DrawingEditor
        title={getEntityLabel('roofSketch')}
        drawing={{ marks, canvasSize: SKETCH_SIZE }}
        background={<GridPaper />}
        toolset={TOOLSET}
        history={history}
        actions={
          <IconButton
            icon={Export}
            label={t('share')}
            isDisabled={marks.length === 0}
            isBusy={isSharing}
            onPress={shareSketch}
          />
        }
        onMarksChange={(newMarks) => history.applyEdit(computeSketchChanges(storedPaths, newMarks))}
        onSave={saveSketch}
      />
    </>
  );
}
