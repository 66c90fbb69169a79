import Maximize3 from 'iconsax-react-nativejs/dist/cjs/Maximize3';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import { IconButton } from '../../components';
import { expandBox, type Size } from '../../domain/drawing/geometry';
import { getMarkBox } from '../../domain/drawing/markBounds';
import { isMovable } from '../../domain/drawing/marks';
import {
  canMoveMarks,
  MARK_SIZES,
  TOUCH_RADIUS,
  type Drawing,
  type ToolSettings,
  type Trace,
} from '../../domain/drawing/tools';
import { getFittedViewport, getVisibleBox } from '../../domain/drawing/viewport';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../theme';
import { ERASER_COLOR, INK_VALUES } from './ink';
import { MarksSvg } from './MarksSvg';
import { MeasuredArea } from './MeasuredArea';
import { CanvasLayer, DragLayer, LiveTrace, VectorLayer, type TraceStyle } from './surfaceLayers';
import { useDrawingGesture, type DragTarget } from './useDrawingGesture';

/** In screen points. Marks this far outside the surface are drawn too, and show during a pan. */
const OVERSCAN = 200;

interface DrawingSurfaceProps extends Drawing {
  label: string;
  /** Laid out in canvas units, behind the marks. */
  background: ReactNode;
  /** Without them, the surface only pans and zooms. */
  settings?: ToolSettings;
  onTrace?(trace: Trace): void;
}

export function DrawingSurface(props: DrawingSurfaceProps): ReactElement {
  return (
    <MeasuredArea>
      {(surfaceSize) => (
        // The key fits the canvas anew when the device or the photo is turned.
        <SizedSurface
          key={JSON.stringify([surfaceSize, props.canvasSize])}
          {...props}
          surfaceSize={surfaceSize}
        />
      )}
    </MeasuredArea>
  );
}

function getTraceStyle({ tool, color, weight }: ToolSettings, scale: number): TraceStyle | null {
  if (tool === 'move' || tool === 'text') return null;
  if (tool === 'eraser')
    return { kind: 'pen', color: ERASER_COLOR, width: (2 * TOUCH_RADIUS) / scale };
  const kind = tool === 'stamp' ? 'arrow' : tool;
  return { kind, color: INK_VALUES[color], width: MARK_SIZES[weight].stroke };
}

function listDragTargets({ marks, canvasSize }: Drawing, scale: number): DragTarget[] {
  return marks
    .filter(isMovable)
    .map((mark) => ({
      id: mark.id,
      box: expandBox(getMarkBox(mark, canvasSize), TOUCH_RADIUS / scale),
    }))
    .reverse();
}

function SizedSurface({
  label,
  background,
  marks,
  canvasSize,
  surfaceSize,
  settings,
  onTrace,
}: DrawingSurfaceProps & { surfaceSize: Size }): ReactElement {
  const { t } = useTranslation('drawing');
  const layout = { surfaceSize, canvasSize };
  const fittedViewport = getFittedViewport(layout);
  const [settledViewport, setSettledViewport] = useState(fittedViewport);
  const [draggedId, setDraggedId] = useState<string | null>(null);
  const [lastTrace, setLastTrace] = useState<Trace>();
  const { scale } = settledViewport;

  const { gesture, viewport, points, isTouching } = useDrawingGesture({
    layout,
    targets:
      settings && canMoveMarks(settings.tool) ? listDragTargets({ marks, canvasSize }, scale) : [],
    pansWithOneFinger: !settings || settings.tool === 'move',
    onDragChange: setDraggedId,
    onViewportSettled: setSettledViewport,
    onTrace(trace) {
      onTrace?.(trace);
      setLastTrace(trace);
    },
  });

  // The live trace stays until its mark has been rendered, so that the stroke does not flicker.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (!isTouching.get()) points.set([]);
    });
  }, [lastTrace, isTouching, points]);

  function fitCanvas(): void {
    viewport.set(fittedViewport);
    setSettledViewport(fittedViewport);
  }

  const visibleBox = getVisibleBox(settledViewport, layout, 0);
  const drawnBox = getVisibleBox(settledViewport, layout, OVERSCAN);
  const draggedMark = marks.find(({ id }) => id === draggedId);
  const restingMarks = marks.filter((mark) => mark !== draggedMark);
  const traceStyle = settings && !draggedMark && getTraceStyle(settings, scale);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} collapsable={false} style={styles.surface}>
          <CanvasLayer canvasSize={canvasSize} viewport={viewport}>
            {background}
            <VectorLayer box={drawnBox} scale={scale}>
              <MarksSvg marks={restingMarks} canvasSize={canvasSize} box={drawnBox} />
            </VectorLayer>
            {draggedMark && (
              <DragLayer points={points}>
                <VectorLayer box={drawnBox} scale={scale}>
                  <MarksSvg marks={[draggedMark]} canvasSize={canvasSize} box={drawnBox} />
                </VectorLayer>
              </DragLayer>
            )}
            {traceStyle && (
              <VectorLayer box={visibleBox} scale={scale}>
                <LiveTrace {...traceStyle} box={visibleBox} points={points} />
              </VectorLayer>
            )}
          </CanvasLayer>
        </View>
      </GestureDetector>
      {scale > fittedViewport.scale && (
        <View style={styles.corner}>
          <IconButton icon={Maximize3} variant="overlay" label={t('fit')} onPress={fitCanvas} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  surface: { width: '100%', height: '100%', overflow: 'hidden' },
  corner: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
