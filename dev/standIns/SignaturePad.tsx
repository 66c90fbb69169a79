import { useRef, useState, type PointerEvent, type ReactElement } from 'react';
import type { Point } from '../../src/domain/drawing/geometry';
import { buildStrokePath } from '../../src/domain/drawing/strokePath';
import type { SignaturePadProps } from '../../src/ports/drawing';

export function SignaturePad({ inkColor, strokeWidth, onChange }: SignaturePadProps): ReactElement {
  const strokes = useRef<Point[][]>([]);
  const points = useRef<Point[]>([]);
  const [path, setPath] = useState('');

  // Like a WebView's coordinates, the offsets ignore the rotation of the pad's parents.
  function addPoint({ nativeEvent }: PointerEvent): void {
    points.current.push({ x: nativeEvent.offsetX, y: nativeEvent.offsetY });
    setPath(buildStrokePath(points.current));
  }

  function startStroke(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    addPoint(event);
  }

  function finishStroke(): void {
    strokes.current = [...strokes.current, points.current.splice(0)];
    onChange(strokes.current);
    setPath('');
  }

  return (
    <div
      style={{ position: 'absolute', inset: 0, touchAction: 'none', userSelect: 'none' }}
      onPointerDown={startStroke}
      onPointerMove={(event) => points.current.length > 0 && addPoint(event)}
      onLostPointerCapture={finishStroke}
    >
      <svg width="100%" height="100%" style={{ pointerEvents: 'none' }}>
        <path
          d={path}
          fill="none"
          stroke={inkColor}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
        />
      </svg>
    </div>
  );
}
