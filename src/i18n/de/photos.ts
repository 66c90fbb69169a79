import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  title: 'Fotos',
  none: 'Noch keine Fotos',
  count_one: '{{count}} Foto',
  count_other: '{{count}} Fotos',
  savedCount_one: '{{count}} Foto gespeichert',
  savedCount_other: '{{count}} Fotos gespeichert',
  add: 'Foto hinzufügen',
  pick: 'Aus der Galerie wählen',
  thumbnail: 'Foto vom {{time}}: {{state}}',
  uploadStates: {
    uploaded: 'Hochgeladen',
    waiting: 'Noch nicht hochgeladen',
    failed: 'Hochladen fehlgeschlagen',
  },
  unavailable: 'Foto nicht verfügbar',
  installation: 'Neue Fotos ablegen bei',
  needsInstallation: 'Fotos gehören zu einer Anlage. Hier ist noch keine erfasst.',
  ofDefect: 'Nachweis',
  defectHint: 'Diese Fotos erscheinen in der Mängelmeldung.',
  camera: {
    open: 'Kamera',
    subtitle: 'Neues Foto',
    takePhoto: 'Foto aufnehmen',
    torch: 'Licht',
    deniedTitle: 'Kein Zugriff auf die Kamera',
    deniedMessage:
      'Erlauben Sie den Zugriff in den Einstellungen oder gehen Sie zurück und wählen Sie ein Foto aus der Galerie.',
    failedTitle: 'Die Kamera startet nicht',
    failedMessage: 'Schließen Sie andere Apps, die die Kamera nutzen, und versuchen Sie es erneut.',
  },
  viewer: {
    variant: 'Fassung',
    edited: 'Bearbeitet',
    original: 'Original',
    moveTo: 'Zu „{{area}}“ verschieben',
    deleteTitle: 'Dieses Foto löschen?',
    deleteMessage: 'Das Original und seine Markierungen werden für alle gelöscht.',
    deleteConfirmation: 'Foto löschen',
  },
  editor: {
    title: 'Foto bearbeiten',
    open: 'Markieren',
    rotate: 'Drehen',
    mirror: 'Spiegeln',
    timestamp: 'Zeitstempel',
  },
  errors: {
    notAPhoto: 'Diese Datei ist kein Foto im Format JPEG, PNG, HEIC oder WebP.',
    imageUnreadable: 'Dieses Gerät kann das Foto nicht lesen. Die Datei ist womöglich beschädigt.',
  },
};
