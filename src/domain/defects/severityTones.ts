/** Shared by the screens and the PDFs. */
export const SEVERITY_TONES = { minor: 'neutral', major: 'warning', danger: 'bad' } as const;
