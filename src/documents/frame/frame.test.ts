import jsQR from 'jsqr';
import { issuerSchema } from '../../domain/documents/parties';
import { html } from '../../domain/text/html';
import { buildPdfFileName } from '../documentTitle';
import { renderLetter } from './page';
import { renderQrCode } from './qrCode';

test('escapes text and attribute values', () => {
  const text = `"><img src='x'>&`;
  const escaped = '&#34;&#62;&#60;img src=&#39;x&#39;&#62;&#38;';
  expect(String(html`<p title="${text}">${text}</p>`)).toBe(`<p title="${escaped}">${escaped}</p>`);
});

test('nests markup without escaping it twice', () => {
  expect(String(html`<p>${[html`<b>${'&'}</b>`, null, false, 0]}</p>`)).toBe(
    '<p><b>&#38;</b>0</p>',
  );
});

test('a title stays inside the CSS string of the page numbers', () => {
  const letterhead = {
    issuer: issuerSchema.getDefault(),
    language: 'en',
    logoDataUri: null,
  } as const;
  const page = renderLetter(letterhead, {
    title: "a\\'\n}",
    recipient: null,
    references: [],
    body: null,
  });
  expect(page).toContain("content: 'a\\5c \\27 \\a \\7d ");
});

test('a QR code decodes to its text, umlauts included', () => {
  const text = 'BCD\n002\nSchornsteinfeger Rußmann & Söhne €';
  const svg = String(renderQrCode(text));
  const pixelsPerModule = 4;
  const width = Number(/viewBox="0 0 (\d+)/.exec(svg)![1]) * pixelsPerModule;
  const darkModules = new Set(svg.match(/(?<=M)\d+ \d+/g));
  const pixels = Uint8ClampedArray.from({ length: width * width * 4 }, (_, offset) => {
    const column = Math.floor(((offset >> 2) % width) / pixelsPerModule);
    const row = Math.floor((offset >> 2) / width / pixelsPerModule);
    return darkModules.has(`${column} ${row}`) ? 0 : 255;
  });
  expect(jsQR(pixels, width, width)?.data).toBe(text);
});

test.each([
  ['Rechnung U12-2-00017', 'Rechnung-U12-2-00017.pdf'],
  ['Mängelmeldung', 'Maengelmeldung.pdf'],
  ['../../a\r\nb', 'a-b.pdf'],
  ['合同', 'PDF.pdf'],
])('names the file of %j %s', (title, expected) => {
  expect(buildPdfFileName(title)).toBe(expected);
});
