export const sketch = {
  create: 'Draw roof sketch',
  createDetail: 'Chimneys, windows and the way up',
  open: 'Open roof sketch',
  delete: 'Delete roof sketch',
  deleteTitle: 'Delete this roof sketch?',
  deleteMessage: 'The drawing is deleted for everyone.',
};
