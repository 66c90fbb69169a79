import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { it } from 'node:test';
import logins from '../../dev/logins.json';
import { HAS_HERMES_COMPILER } from '../../scripts/expoCli';
import { listDevelopmentSources } from './developmentSources';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
// The QR decoder, the PDF merger and, on Android, the PDF viewer.
const PAGE_COUNTS = { ios: 2, android: 3 };

export function checkBundle(platform: 'ios' | 'android', presetUrls: string[]): void {
  const { fileMetadata } = JSON.parse(readFileSync('dist/app/metadata.json', 'utf8'));
  const bundlePath = `dist/app/${fileMetadata[platform].bundle}`;
  const bundle = readFileSync(bundlePath);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;

  it('is built from the production entry', () => {
    assert.ok(sources.includes('/src/infrastructure/phonePlatform.ts'));
  });

  it('holds no development code', () => {
    assert.deepEqual(listDevelopmentSources(sources), []);
  });

  it('leaves QR codes and PDFs to their web views', () => {
    const pageNames = readdirSync('dist/app/www.bundle').filter((name) => name.endsWith('.html'));
    assert.equal(pageNames.filter((name) => bundle.includes(name)).length, PAGE_COUNTS[platform]);
    assert.ok(!sources.some((path) => /\/(jsqr|pdf-lib|pdfjs-dist)\//.test(path)));
  });

  it('holds react-native-pdf only on iOS', () => {
    const hasNativeViewer = sources.some((path) => path.includes('/react-native-pdf/'));
    assert.equal(hasNativeViewer, platform === 'ios');
  });

  it('holds no test login', () => {
    assert.deepEqual(
      logins.filter(({ password }) => bundle.includes(password)),
      [],
    );
  });

  it('holds the addresses of the server and the privacy policy', () => {
    for (const url of presetUrls) assert.ok(bundle.includes(url), url);
  });

  it('is Hermes bytecode', { skip: !HAS_HERMES_COMPILER }, () => {
    assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC_NUMBER);
  });
}
