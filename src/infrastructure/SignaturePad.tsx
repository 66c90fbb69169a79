import { useRef, type ReactElement } from 'react';
import SignatureView, { type SignatureViewRef } from 'react-native-signature-canvas';
import type { Point } from '../domain/drawing/geometry';
import type { SignaturePadProps } from '../ports/drawing';

const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    margin: 0; bottom: 0; border: none; box-shadow: none; background: transparent;
  }
  .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({ inkColor, strokeWidth, onChange }: SignaturePadProps): ReactElement {
  const viewRef = useRef<SignatureViewRef>(null);
  const strokes = useRef<Point[][]>([]);
  // iOS can end the WebView's process, and the library then reloads it without its data.
  const strokesBeforeReload = useRef<Point[][]>([]);

  // `onEnd` fires for each finger and not for a cancelled touch, so it cannot count the strokes.
  function reportStrokes(json: string): void {
    const pointGroups = JSON.parse(json) as { points: Point[] }[];
    const newStrokes = pointGroups.map(({ points }) => points.map(({ x, y }) => ({ x, y })));
    strokes.current = [...strokesBeforeReload.current, ...newStrokes];
    onChange(strokes.current);
  }

  return (
    <SignatureView
      ref={viewRef}
      webStyle={WEB_STYLE}
      webviewContainerStyle={{ backgroundColor: 'transparent' }}
      penColor={inkColor}
      // The library's widths are radii.
      minWidth={strokeWidth / 2}
      maxWidth={strokeWidth / 2}
      minDistance={2}
      onLoadEnd={() => (strokesBeforeReload.current = strokes.current)}
      onEnd={() => viewRef.current?.getData()}
      onGetData={reportStrokes}
    />
  );
}
