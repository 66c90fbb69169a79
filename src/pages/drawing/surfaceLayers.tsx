import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { Box, Point, Size } from '../../domain/drawing/geometry';
import type { StrokeKind } from '../../domain/drawing/marks';
import { buildShapePath } from '../../domain/drawing/strokePath';
import type { Viewport } from '../../domain/drawing/viewport';
import { formatViewBox, ROUND_STROKE } from './MarksSvg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

type Transform = [{ translateX: number }, { translateY: number }, { scale: number }];

/** Scales a view of `size`, which happens about its centre, and puts its corner at `x`, `y`. */
function buildTransform(size: Size, { x, y, scale }: Viewport): Transform {
  'worklet';
  return [
    { translateX: x + ((scale - 1) * size.width) / 2 },
    { translateY: y + ((scale - 1) * size.height) / 2 },
    { scale },
  ];
}

/** Its children are laid out in canvas units. Panning and zooming only transform it. */
export function CanvasLayer({
  canvasSize,
  viewport,
  children,
}: PropsWithChildren<{ canvasSize: Size; viewport: SharedValue<Viewport> }>): ReactElement {
  const viewportStyle = useAnimatedStyle(() => ({
    transform: buildTransform(canvasSize, viewport.get()),
  }));
  return (
    <Animated.View style={[styles.layer, canvasSize, viewportStyle]}>{children}</Animated.View>
  );
}

/** Covers `box` of the canvas at the screen's resolution, so that vectors are sharp at `scale`. */
export function VectorLayer({
  box,
  scale,
  children,
}: PropsWithChildren<{ box: Box; scale: number }>): ReactElement {
  const size = { width: box.width * scale, height: box.height * scale };
  const transform = buildTransform(size, { x: box.x, y: box.y, scale: 1 / scale });
  return <View style={[styles.layer, size, { transform }]}>{children}</View>;
}

/** Moves its children by the distance from the first to the last of `points`. */
export function DragLayer({
  points,
  children,
}: PropsWithChildren<{ points: SharedValue<Point[]> }>): ReactElement {
  const dragStyle = useAnimatedStyle(() => {
    const start = points.get()[0] ?? { x: 0, y: 0 };
    const end = points.get().at(-1) ?? start;
    return { transform: [{ translateX: end.x - start.x }, { translateY: end.y - start.y }] };
  });
  return <Animated.View style={[StyleSheet.absoluteFill, dragStyle]}>{children}</Animated.View>;
}

export interface TraceStyle {
  kind: StrokeKind;
  color: string;
  width: number;
}

/** The stroke under the finger. As an SVG of its own, it never redraws the finished marks. */
export function LiveTrace({
  box,
  points,
  kind,
  color,
  width,
}: TraceStyle & { box: Box; points: SharedValue<Point[]> }): ReactElement {
  const animatedProps = useAnimatedProps(() => ({
    // A lone move draws nothing, whereas an empty string would not replace the last path.
    d: buildShapePath(kind, points.get(), width) || 'M0 0',
  }));
  return (
    <Svg width="100%" height="100%" viewBox={formatViewBox(box)}>
      <AnimatedPath
        {...ROUND_STROKE}
        animatedProps={animatedProps}
        stroke={color}
        strokeWidth={width}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
