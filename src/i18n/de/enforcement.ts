import type { enforcement as english } from '../en/enforcement';

export const enforcement: typeof english = {
  authority: {
    title: 'Zuständige Behörde',
    hint: 'An diese Anschrift gehen Meldungen über Gefahren, Mängel und fehlende Nachweise.',
    enter: 'Behörde eintragen',
    missing: 'Die zuständige Behörde ist nicht hinterlegt.',
    missingForEmployee:
      'Die zuständige Behörde ist nicht hinterlegt. Verständigen Sie sofort den Meister.',
    noEmail: 'Die E-Mail-Adresse der Behörde ist nicht hinterlegt.',
  },
};
