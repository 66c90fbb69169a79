import createQrCode from 'qrcode-generator';
import { html, type Html } from '../../domain/text/html';

const QUIET_ZONE_MODULES = 4;

/** Encodes `text` as UTF-8 at error correction level M. */
export function renderQrCode(text: string): Html {
  const code = createQrCode(0, 'M');
  // The library takes each character for one byte.
  code.addData(String.fromCharCode(...new TextEncoder().encode(text)));
  code.make();

  const moduleCount = code.getModuleCount();
  let path = '';
  for (let row = 0; row < moduleCount; row++) {
    for (let column = 0; column < moduleCount; column++) {
      if (!code.isDark(row, column)) continue;
      path += `M${column + QUIET_ZONE_MODULES} ${row + QUIET_ZONE_MODULES}h1v1h-1z`;
    }
  }
  const size = moduleCount + 2 * QUIET_ZONE_MODULES;
  return html`<svg class="qr" viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges">
    <rect width="${size}" height="${size}" fill="#fff" />
    <path d="${path}" />
  </svg>`;
}
