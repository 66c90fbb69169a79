import { useRef, type ReactElement } from 'react';
import SignatureView, { type SignatureViewRef } from 'react-native-signature-canvas';
import type { Point } from '../domain/drawing/geometry';
import type { SignaturePadProps } from '../ports/signaturePad';

const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    margin: 0; bottom: 0; border: none; box-shadow: none; background: transparent;
  }
  .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({ inkColor, strokeWidth, onStroke }: SignaturePadProps): ReactElement {
  const viewRef = useRef<SignatureViewRef>(null);
  const reportedCount = useRef(0);

  // By the time the data arrives, its last group can be the next, unfinished stroke.
  function reportNextStroke(json: string): void {
    const stroke = (JSON.parse(json) as { points: Point[] }[])[reportedCount.current];
    if (!stroke) return;
    reportedCount.current += 1;
    onStroke(stroke.points.map(({ x, y }) => ({ x, y })));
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
      onLoadEnd={() => (reportedCount.current = 0)}
      onEnd={() => viewRef.current?.getData()}
      onGetData={reportNextStroke}
    />
  );
}
