/** What photos, sketches and signatures need from the device. */
export type MediaPorts = Record<never, never>;
