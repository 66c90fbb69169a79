import { toUint8Array } from 'js-base64';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Image, PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ViewCaptureProps } from '../ports/drawing';

const JPEG_QUALITY = 0.85;

export function ViewCapture({
  pixelSize,
  format,
  backgroundUri,
  children,
  onCapture,
  onError,
}: ViewCaptureProps): ReactElement {
  const viewRef = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isLoaded, setIsLoaded] = useState(backgroundUri === undefined);
  // The library draws a view at its size on the screen, and would only stretch a smaller one.
  const pointSize = {
    width: pixelSize.width / PixelRatio.get(),
    height: pixelSize.height / PixelRatio.get(),
  };

  const captureView = useEffectEvent(() => {
    captureRef(viewRef, {
      // iOS multiplies the requested size by the pixel ratio. Android does not.
      ...(Platform.OS === 'ios' ? pointSize : pixelSize),
      format,
      quality: JPEG_QUALITY,
      result: 'base64',
      // On iOS the default method returns a blank image for a large view.
      useRenderInContext: true,
    })
      .then(toUint8Array)
      .then(onCapture, onError);
  });

  useEffect(() => {
    if (!isLaidOut || !isLoaded) return;
    // `onLayout` fires before the native views are mounted.
    const frameId = requestAnimationFrame(() => captureView());
    return () => cancelAnimationFrame(frameId);
  }, [isLaidOut, isLoaded]);

  return (
    <View aria-hidden style={styles.clip}>
      <View
        ref={viewRef}
        collapsable={false}
        style={[styles.capturedView, pointSize]}
        onLayout={() => setIsLaidOut(true)}
      >
        {backgroundUri !== undefined && (
          <Image
            source={{ uri: backgroundUri }}
            style={StyleSheet.absoluteFill}
            resizeMode="stretch"
            // Android would still be fading the image in when `onLoad` fires.
            fadeDuration={0}
            onLoad={() => setIsLoaded(true)}
            onError={() => onError(new Error(`backgroundUri ${backgroundUri} failed to load`))}
          />
        )}
        <View style={StyleSheet.absoluteFill}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, overflow: 'hidden' },
  capturedView: { position: 'absolute', backgroundColor: 'white' },
});
