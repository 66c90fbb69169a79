import type { MediaPorts } from '../ports/mediaPorts';

export function createMediaPorts(): MediaPorts {
  return {};
}
