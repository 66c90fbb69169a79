import { strFromU8 } from 'fflate';
import {
  useImperativeHandle,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type { ViewfinderProps } from '../../../src/ports/analyzer';
import { clock } from '../clock';
import { encodeQrCode } from './qrCode';
import { SAMPLE_CODES } from './sampleReadings';

const MODULE_PIXELS = 6;

/** A camera in front of which the user holds a sample code, or an image of their own. */
export function SimulatedViewfinder({ ref, onCode }: ViewfinderProps): ReactElement {
  const [shownUri, setShownUri] = useState<string>();
  const stillUri = useRef<string>(null);
  useImperativeHandle(ref, () => ({
    takeStill: async () => stillUri.current ?? document.createElement('canvas').toDataURL(),
  }));

  function showImage(uri: string, cameraText: string): void {
    stillUri.current = uri;
    setShownUri(uri);
    onCode(cameraText);
  }

  function showSample(bytes: Uint8Array): void {
    // Like a phone's camera, this reports the bytes as text, which garbles a binary code.
    showImage(encodeQrCode(bytes).createDataURL(MODULE_PIXELS), strFromU8(bytes));
  }

  return (
    <div style={{ ...styles.frame, backgroundImage: shownUri && `url(${shownUri})` }}>
      {Object.entries(SAMPLE_CODES).map(([name, createBytes]) => (
        <button
          key={name}
          style={styles.button}
          onClick={() => showSample(createBytes(clock.getNow().getTime()))}
        >
          {name}
        </button>
      ))}
      <label style={styles.button}>
        Own picture
        <input
          hidden
          type="file"
          accept="image/*"
          onChange={({ target: { files } }) =>
            files?.[0] && showImage(URL.createObjectURL(files[0]), '')
          }
        />
      </label>
    </div>
  );
}

const styles = {
  frame: {
    position: 'absolute',
    inset: 0,
    display: 'flex',
    flexWrap: 'wrap',
    placeContent: 'center',
    gap: 8,
    padding: 24,
    overflow: 'auto',
    backgroundSize: 'cover',
  },
  button: {
    padding: '14px 12px',
    border: '1px solid #888',
    borderRadius: 8,
    font: '13px/16px system-ui',
    color: '#fff',
    background: '#222',
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;
