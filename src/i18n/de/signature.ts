import type { signature as english } from '../en/signature';

export const signature: typeof english = {
  title: 'Unterschrift',
  pad: 'Unterschriftsfeld',
  signHere: 'Bitte hier unterschreiben',
  signerName: 'Es unterschreibt',
  turn: 'Zum Kunden drehen',
  turnBack: 'Zurückdrehen',
  clear: 'Leeren',
  accept: 'Übernehmen',
};
