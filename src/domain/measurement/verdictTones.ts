/** Shared by the screens and the PDFs. */
export const VERDICT_TONES = { pass: 'good', fail: 'bad', incomplete: 'warning' } as const;
