import type { sketch as english } from '../en/sketch';

export const sketch: typeof english = {
  create: 'Dachskizze zeichnen',
  createDetail: 'Schornsteine, Fenster und Ausstieg',
  open: 'Dachskizze öffnen',
  delete: 'Dachskizze löschen',
  deleteTitle: 'Diese Dachskizze löschen?',
  deleteMessage: 'Die Zeichnung wird für alle gelöscht.',
};
