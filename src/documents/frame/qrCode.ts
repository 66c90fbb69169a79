import { toQR } from 'toqr';
import { html, type Html } from '../../domain/text/html';

const QUIET_ZONE_MODULES = 4;
const ERROR_CORRECTION_LEVEL_M = 0;

/** Encodes `text` as UTF-8 at error correction level M. */
export function renderQrCode(text: string): Html {
  const modules = toQR(text, ERROR_CORRECTION_LEVEL_M);
  const moduleCount = Math.sqrt(modules.length);
  let path = '';
  for (let row = 0; row < moduleCount; row++) {
    for (let column = 0; column < moduleCount; column++) {
      if (!modules[row * moduleCount + column]) continue;
      path += `M${column + QUIET_ZONE_MODULES} ${row + QUIET_ZONE_MODULES}h1v1h-1z`;
    }
  }
  const size = moduleCount + 2 * QUIET_ZONE_MODULES;
  return html`<svg class="qr" viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges">
    <rect width="${size}" height="${size}" fill="#fff" />
    <path d="${path}" />
  </svg>`;
}
