import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { containsPoint, getDistance, type Box, type Point } from '../../domain/drawing/geometry';
import { TOUCH_RADIUS, type Trace } from '../../domain/drawing/tools';
import {
  getFittedViewport,
  panViewport,
  toCanvasPoint,
  zoomViewport,
  type SurfaceLayout,
  type Viewport,
} from '../../domain/drawing/viewport';

// In screen points.
const MIN_DRAG_DISTANCE = 3;
const MIN_POINT_DISTANCE = 2;

export interface DragTarget {
  id: string;
  box: Box;
}

interface DrawingGestureOptions {
  layout: SurfaceLayout;
  /** The marks that a finger can drag, topmost first. */
  targets: DragTarget[];
  pansWithOneFinger: boolean;
  onDragChange(targetId: string | null): void;
  onTrace(trace: Trace): void;
  onViewportSettled(viewport: Viewport): void;
}

interface DrawingGesture {
  gesture: ComposedGesture;
  viewport: SharedValue<Viewport>;
  /** The running or the last drag, in canvas units. */
  points: SharedValue<Point[]>;
  isTouching: SharedValue<boolean>;
}

/**
 * One finger traces and two fingers pan and zoom. All of it runs on the UI thread, and React
 * is notified only of the start and the end of a gesture.
 */
export function useDrawingGesture({
  layout,
  targets,
  pansWithOneFinger,
  onDragChange,
  onTrace,
  onViewportSettled,
}: DrawingGestureOptions): DrawingGesture {
  const viewport = useSharedValue(getFittedViewport(layout));
  const points = useSharedValue<Point[]>([]);
  const startPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const isTouching = useSharedValue(false);
  const isPanning = useSharedValue(false);

  const findTargetId = (point: Point): string | null => {
    'worklet';
    return targets.find(({ box }) => containsPoint(box, point))?.id ?? null;
  };

  const reportTrace = (tracePoints: Point[], targetId: string | null): void => {
    'worklet';
    const radius = TOUCH_RADIUS / viewport.get().scale;
    scheduleOnRN(onTrace, { points: tracePoints, radius, targetId });
  };

  const switchToPanning = (): void => {
    'worklet';
    if (isPanning.get()) return;
    isPanning.set(true);
    points.set([]);
  };

  const pan = Gesture.Pan()
    .withTestId('drawingPan')
    .minDistance(MIN_DRAG_DISTANCE)
    .averageTouches(true)
    .onBegin((event) => {
      startPoint.set(toCanvasPoint(viewport.get(), event));
      isPanning.set(pansWithOneFinger && findTargetId(startPoint.get()) === null);
    })
    .onStart(() => {
      isTouching.set(true);
      if (isPanning.get()) return;
      points.set([startPoint.get()]);
      scheduleOnRN(onDragChange, findTargetId(startPoint.get()));
    })
    .onChange((event) => {
      if (event.numberOfPointers > 1) switchToPanning();
      if (isPanning.get()) {
        viewport.set(panViewport(viewport.get(), { x: event.changeX, y: event.changeY }, layout));
        return;
      }
      const point = toCanvasPoint(viewport.get(), event);
      const lastPoint = points.get().at(-1) ?? startPoint.get();
      if (getDistance(point, lastPoint) * viewport.get().scale >= MIN_POINT_DISTANCE) {
        points.set([...points.get(), point]);
      }
    })
    // Also called when the system cancels the touch, which keeps the stroke drawn so far.
    .onEnd(() => {
      isTouching.set(false);
      if (isPanning.get()) scheduleOnRN(onViewportSettled, viewport.get());
      else reportTrace(points.get(), findTargetId(startPoint.get()));
      scheduleOnRN(onDragChange, null);
    });

  const tap = Gesture.Tap()
    .withTestId('drawingTap')
    .onEnd((event, isSuccessful) => {
      const point = toCanvasPoint(viewport.get(), event);
      if (isSuccessful) reportTrace([point], findTargetId(point));
    });

  const pinch = Gesture.Pinch()
    .withTestId('drawingPinch')
    .onStart(() => switchToPanning())
    .onChange((event) => {
      const focus = { x: event.focalX, y: event.focalY };
      viewport.set(zoomViewport(viewport.get(), focus, event.scaleChange, layout));
    })
    .onEnd(() => scheduleOnRN(onViewportSettled, viewport.get()));

  const gesture = Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  return { gesture, viewport, points, isTouching };
}
