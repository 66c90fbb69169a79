import type { notices as english } from '../en/notices';

export const notices: typeof english = {
  title: 'Ankündigung',
  forDay: 'Termine ankündigen',
  forAppointment: 'Ankündigung und Antworten',
  empty: 'Kein geplanter Termin anzukündigen',
  card: 'Karte',
  email: 'E-Mail',
  cancellation: 'Absage',
  sentBy: { email: 'Gesendet', card: 'Karte erstellt', inPerson: 'Informiert' },
  confirmed: 'Bestätigt',
  confirmedFlats_one: '{{count}} Whg. bestätigt',
  confirmedFlats_other: '{{count}} Whg. bestätigt',
  outdated: 'Neu ankündigen',
  cancellationUntold: 'Absage nicht mitgeteilt',
  past: 'Schon vorbei',
  note: 'Nachricht',
  customerNotes_one: 'Nachricht vom Kunden',
  customerNotes_other: 'Nachrichten vom Kunden',
  sendAndPrint: '{{emailCount}}\u00a0mailen, {{cardCount}}\u00a0drucken',
  send_one: '{{count}} E-Mail senden',
  send_other: '{{count}} E-Mails senden',
  print_one: '{{count}} Karte drucken',
  print_other: '{{count}} Karten drucken',
  printAgain_one: '{{count}} Karte erneut drucken',
  printAgain_other: '{{count}} Karten erneut drucken',
  printAll_one: '{{count}} Karte drucken',
  printAll_other: 'Alle {{count}} Karten drucken',
  queued_one: '{{count}} E-Mail wartet auf Versand',
  queued_other: '{{count}} E-Mails warten auf Versand',
  actions: {
    email: 'E-Mail senden',
    print: 'Karte drucken',
    markTold: 'Telefonisch oder persönlich mitgeteilt',
    openProperty: 'Liegenschaft öffnen',
    edit: 'Termin bearbeiten',
  },
  saveAndTell: 'Speichern und Kunden informieren',
  cancelAndTell: 'Absagen und Kunden informieren',
  tellFollowUp: 'Neuen Termin mitteilen',
  tellFollowUpDetail: 'Per E-Mail, sonst als Karte zum Drucken',
  deleteAnnounced:
    'Der Termin ist dem Kunden angekündigt. Sagen Sie ihn stattdessen ab, um den Kunden zu informieren.',

  text: {
    headings: {
      announcement: 'Ihr Schornsteinfeger kommt',
      change: 'Ihr Schornsteinfeger kommt zu einem neuen Termin',
      missedVisit: 'Ihr Schornsteinfeger kommt noch einmal',
      reminder: 'Zur Erinnerung – Ihr Schornsteinfeger kommt',
      cancellation: 'Ihr Termin mit dem Schornsteinfeger entfällt',
    },
    subjects: {
      announcement: 'Schornsteinfeger am {{time}}: {{address}}',
      change: 'Terminänderung: Schornsteinfeger am {{time}}: {{address}}',
      missedVisit: 'Neuer Termin: Schornsteinfeger am {{time}}: {{address}}',
      reminder: 'Erinnerung: Schornsteinfeger am {{time}}: {{address}}',
      cancellation: 'Absage: Schornsteinfeger am {{time}}: {{address}}',
    },
    time: '{{date}}, {{timeRange}} Uhr',
    change: 'Der bisherige Termin ({{time}}) entfällt.',
    missedVisit: 'Am {{date}} hatten wir leider keinen Zutritt.',
    cancellation: 'Sie brauchen zu dieser Zeit nicht zu Hause zu sein. Wir bitten um Verständnis.',
    work: 'Geplante Arbeiten: {{tasks}}.',
    surveyor: 'Die Feuerstättenschau führt {{names}} durch.',
    or: 'oder',
    request:
      'Bitte ermöglichen Sie uns den Zutritt. Passt der Termin nicht, melden Sie sich bitte bei uns.',
    houseLink: 'Termin bestätigen, verschieben oder eine Nachricht hinterlassen:',
    flatLink: 'Termin bestätigen oder eine Nachricht hinterlassen:',
    calendarTitle: 'Schornsteinfeger',
    calendarFileName: 'Termin.ics',
  },

  page: {
    time: '{{timeRange}} Uhr',
    confirm: 'Termin bestätigen',
    confirmed: 'Sie haben diesen Termin bestätigt. Vielen Dank.',
    cancelled: 'Dieser Termin findet nicht statt.',
    moveTitle: 'Passt der Termin nicht?',
    slotLegend: 'Zu diesen Zeiten sind wir in Ihrer Nähe',
    move: 'Termin verschieben',
    moveDeadline: 'Verschieben können Sie hier bis {{date}}, {{time}} Uhr.',
    tellResidents:
      'Damit verschieben Sie den Termin für das ganze Haus. Bitte informieren Sie die Bewohner.',
    moveObstacles: {
      flat: 'Der Termin gilt für das ganze Haus. Falls Sie verhindert sind, schreiben Sie uns bitte oder rufen Sie an.',
      closed:
        'So kurzfristig lässt sich der Termin hier nicht mehr verschieben. Bitte rufen Sie uns an.',
      limit: 'Der Termin wurde schon mehrmals verschoben. Bitte rufen Sie uns an.',
      noSlots:
        'Zurzeit haben wir leider keinen anderen freien Termin in Ihrer Nähe. Bitte schreiben Sie uns oder rufen Sie an.',
    },
    noteTitle: 'Nachricht hinterlassen',
    noteLabel: 'Ihre Nachricht',
    noteHint: 'Zum Beispiel, wo wir klingeln sollen. Bis zu {{count}} Zeichen.',
    sendNote: 'Nachricht senden',
    contact: 'Bei Fragen und wenn es eilt:',
    results: {
      move: 'Ihr Termin wurde verschoben.',
      note: 'Ihre Nachricht ist angekommen. Vielen Dank.',
    },
    refusals: {
      timeChanged: 'Der Termin hat sich inzwischen geändert. Bitte prüfen Sie die Zeit unten.',
      slotMissing: 'Bitte wählen Sie zuerst eine Zeit.',
      slotTaken: 'Diese Zeit ist nicht mehr verfügbar. Ihr Termin bleibt, wie er ist.',
      noteEmpty: 'Bitte schreiben Sie zuerst Ihre Nachricht.',
      noteTooLong: 'Ihre Nachricht ist zu lang. Bitte kürzen Sie sie.',
      noteLimit: 'Hier lässt sich keine weitere Nachricht senden. Bitte rufen Sie uns an.',
    },
    errors: {
      unknownLink: {
        title: 'Dieser Link ist nicht verfügbar',
        message:
          'Haben Sie die Karte gerade erst bekommen, versuchen Sie es bitte in ein paar Stunden noch einmal. Sonst ist der Termin vorbei oder der Link unvollständig. Wie Sie Ihren Schornsteinfeger erreichen, steht auf der Karte oder in der E-Mail.',
      },
      tooManyRequests: {
        title: 'Zu viele Anfragen',
        message: 'Bitte versuchen Sie es in einer Viertelstunde noch einmal.',
      },
      failed: {
        title: 'Das hat nicht geklappt',
        message:
          'Bitte gehen Sie zurück und versuchen Sie es später noch einmal, oder rufen Sie Ihren Schornsteinfeger an.',
      },
    },
  },
};
