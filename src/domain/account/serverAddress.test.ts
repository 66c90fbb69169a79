import { parseServerAddress } from './serverAddress';

test.each([
  ['kehrtag.example.com', 'https://kehrtag.example.com'],
  [' HTTPS://Kehrtag.Example.com/ ', 'https://kehrtag.example.com'],
  ['https://kehrtag.example.com:443', 'https://kehrtag.example.com'],
  ['kehrtag.example.com:4000', 'https://kehrtag.example.com:4000'],
  ['example.com/kehrtag/?from=mail#top', 'https://example.com/kehrtag'],
])('reads "%s" as %s', (address, expected) => {
  expect(parseServerAddress(address, ['https:'])).toBe(expected);
});

test.each([
  ['', 'invalidServerAddress'],
  ['my server', 'invalidServerAddress'],
  ['jonas@example.com', 'invalidServerAddress'],
  ['http://kehrtag.example.com', 'insecureServerAddress'],
  ['ftp://kehrtag.example.com', 'insecureServerAddress'],
])('refuses "%s" with %s', (address, code) => {
  expect(() => parseServerAddress(address, ['https:'])).toThrow(expect.objectContaining({ code }));
});
