import { useState, type ReactNode } from 'react';
import { usePlatform } from '../../hooks/usePlatform';
import type { CaptureRequest, ViewCaptureProps } from '../../ports/drawing';

interface ViewCaptureHook {
  /** Must be rendered, before the screen so that the screen covers it. */
  captureElement: ReactNode;
  captureImage(request: CaptureRequest): Promise<Uint8Array>;
}

export function useViewCapture(): ViewCaptureHook {
  const { ViewCapture } = usePlatform();
  const [captureProps, setCaptureProps] = useState<ViewCaptureProps | null>(null);

  function captureImage(request: CaptureRequest): Promise<Uint8Array> {
    return new Promise<Uint8Array>((onCapture, onError) =>
      setCaptureProps({ ...request, onCapture, onError }),
    ).finally(() => setCaptureProps(null));
  }

  return { captureElement: captureProps && <ViewCapture {...captureProps} />, captureImage };
}
