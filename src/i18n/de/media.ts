import type { media as english } from '../en/media';

export const media: typeof english = {
  signature: {
    title: 'Unterschrift',
    pad: 'Unterschriftsfeld',
    signHere: 'Bitte hier unterschreiben',
    signerName: 'Es unterschreibt',
    turn: 'Zum Kunden drehen',
    clear: 'Leeren',
    accept: 'Übernehmen',
  },
};
