import { darkPalette, lightPalette, type Palette } from '../../theme/palettes';

function declareColors(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

/** The style sheet of the customer's page, in the app's colours and shapes. */
export const REPLY_PAGE_STYLES = `
:root { color-scheme: light dark; ${declareColors(lightPalette)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(darkPalette)} } }
* { box-sizing: border-box; margin: 0; }
body {
  min-height: 100vh;
  padding: 24px 18px 32px;
  background-color: var(--page);
  background-image:
    radial-gradient(circle at top right, color-mix(in srgb, var(--glow) 36%, transparent), transparent 26rem),
    radial-gradient(circle at bottom left, color-mix(in srgb, var(--glow) 22%, transparent), transparent 26rem);
  color: var(--text);
  font: 500 1rem/1.45 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}
header, main, footer { max-width: 35rem; margin: 0 auto; }
header { margin-bottom: 16px; color: var(--heading); font-size: 1.125rem; font-weight: 700; }
main, section, form { display: grid; gap: 12px; }
section { padding: 20px; border-radius: 22px; background: var(--card); }
footer { margin-top: 20px; color: var(--secondaryText); }
footer a { display: table; padding: 11px 0; color: var(--heading); font-weight: 600; }
h1, h2 { color: var(--heading); line-height: 1.2; letter-spacing: -0.02em; }
h1 { font-size: clamp(1.375rem, 6.4vw, 1.625rem); }
h2 { font-size: 1.125rem; }
.time { padding: 14px 16px; border-radius: 16px; background: var(--accentWash); font-weight: 700; }
.time strong { display: block; font-size: 1.375rem; font-weight: 700; }
.time.cancelled { background: var(--field); text-decoration: line-through; }
.hint, legend, label[for] { color: var(--secondaryText); font-size: 0.875rem; }
legend, label[for] { padding: 0; font-weight: 600; }
.banner { padding: 12px 16px; border-radius: 16px; font-weight: 600; }
.good { background: var(--goodWash); color: var(--good); }
.warning { background: var(--warningWash); color: var(--warning); }
.bad { background: var(--badWash); color: var(--bad); }
fieldset { min-width: 0; padding: 0; border: 0; }
.slot, textarea {
  min-height: 52px;
  margin-top: 8px;
  padding: 12px 14px;
  border: 2px solid transparent;
  border-radius: 16px;
  background: var(--field);
}
.slot { display: flex; align-items: center; gap: 12px; padding-block: 8px; cursor: pointer; }
.slot strong { display: block; font-weight: 700; }
.slot input { flex: none; width: 22px; height: 22px; accent-color: var(--accentText); }
.slot:has(:checked) { border-color: var(--accent); background: var(--accentWash); }
textarea { display: block; width: 100%; border: 1px solid var(--outline); color: inherit; font: inherit; resize: vertical; }
textarea:focus { background: var(--focusedField); }
button {
  min-height: 56px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: 16px;
  background: var(--primary);
  color: var(--onPrimary);
  font: inherit;
  font-size: 1.0625rem;
  font-weight: 700;
  cursor: pointer;
}
button.secondary { background: var(--accentWash); color: var(--accentText); }
button:active { opacity: 0.8; }
:focus-visible { outline: 2px solid var(--accentText); outline-offset: 2px; }
`;
