import type { account as english } from '../en/account';

export const account: typeof english = {
  greeting: { morning: 'Guten Morgen', afternoon: 'Guten Tag', evening: 'Guten Abend' },
  signInIntro: 'Melden Sie sich an, um Ihre Termine zu sehen.',
  email: 'E-Mail',
  password: 'Passwort',
  serverAddress: 'Serveradresse',
  serverAddressHint: 'Sie steht in Ihrer Einladung.',
  signIn: 'Anmelden',
  forgotPassword: 'Passwort vergessen?',
  redeemInvitation: 'Einladung einlösen',

  resetTitle: 'Neues Passwort',
  resetIntro: 'Sie erhalten per E-Mail einen Code, mit dem Sie ein neues Passwort festlegen.',
  sendCode: 'Code senden',
  haveCode: 'Ich habe schon einen Code',
  resetCodeIntro:
    'Gibt es zu dieser Adresse ein Konto, wurde ein Code dorthin gesendet. Geben Sie ihn hier ein.',
  invitationTitle: 'Willkommen',
  invitationIntro: 'Geben Sie den Code aus Ihrer Einladung ein und wählen Sie ein Passwort.',
  code: 'Code',
  newPassword: 'Neues Passwort',
  newPasswordHint: 'Mindestens {{min}} Zeichen.',
  setPassword: 'Speichern und anmelden',
  requestNewCode: 'Neuen Code anfordern',

  firstSync: {
    title: 'Hallo, {{name}}',
    intro:
      'Ihre heutigen Termine werden geladen. Der übrige Kehrbezirk folgt, während Sie arbeiten.',
    progressLabel: 'Heutige Termine werden geladen',
    offline: 'Sie sind offline. Sobald eine Verbindung besteht, geht es weiter.',
  },

  sectionTitle: 'Konto',
  biometricLock: 'App-Sperre',
  biometricLockDetail: 'Per Gesicht oder Fingerabdruck',
  biometricsUnavailable:
    'Richten Sie zuerst Gesichtserkennung oder Fingerabdruck auf Ihrem Gerät ein.',
  notificationsOff: 'Mitteilungen sind aus',
  notificationsOffDetail: 'Erlauben Sie sie, um von geänderten Terminen zu erfahren',
  changePassword: 'Passwort ändern',
  changePasswordHint: 'Ihre anderen Geräte werden abgemeldet.',
  changePasswordOffline: 'Zum Ändern des Passworts brauchen Sie eine Verbindung.',
  currentPassword: 'Aktuelles Passwort',
  passwordChanged: 'Passwort geändert',

  signOut: 'Abmelden',
  signOutTitle: 'Abmelden?',
  signOutMessage: 'Für die nächste Anmeldung brauchen Sie eine Verbindung.',
  signOutUnsentTitle_one: '{{count}} Änderung ist noch nicht gesendet',
  signOutUnsentTitle_other: '{{count}} Änderungen sind noch nicht gesendet',
  signOutUnsentMessage:
    'Ihre Arbeit bleibt auf diesem Gerät und wird gesendet, sobald Sie sich hier wieder anmelden. Bis dahin sieht sie niemand sonst.',

  lock: {
    title: 'App gesperrt',
    intro: 'Nach dem Entsperren geht es dort weiter, wo Sie waren.',
    unlock: 'Entsperren',
    prompt: 'Kehrtag entsperren',
    usePassword: 'Mit Passwort anmelden',
  },

  notification: {
    channelName: 'Termine',
    added: 'Neuer Termin',
    changed: 'Termin geändert',
    done: 'Termin als erledigt markiert',
    cancelled: 'Termin abgesagt',
    deleted: 'Termin gelöscht',
    handedOver: 'Termin übergeben',
    confirmed: 'Termin bestätigt',
    noted: 'Nachricht vom Kunden',
    bulkTitle: '{{count}} Termine geändert',
    more: 'und {{count}} weitere',
  },

  errors: {
    invalidCredentials: 'E-Mail-Adresse oder Passwort ist falsch.',
    invalidCode: 'Der Code ist falsch oder abgelaufen. Prüfen Sie auch die E-Mail-Adresse.',
    wrongPassword: 'Das ist nicht Ihr aktuelles Passwort.',
    tooManyAttempts: 'Zu viele Versuche. Versuchen Sie es in {{retryAfterMinutes}} Min. erneut.',
    accountDeactivated: 'Ihr Konto wurde deaktiviert. Bitte wenden Sie sich an Ihren Meister.',
    accessRevoked:
      'Dieses Gerät wurde gesperrt und seine Daten wurden gelöscht. Nicht gesendete Arbeit bleibt bis zu Ihrer nächsten Anmeldung erhalten.',
    sessionExpired:
      'Bitte melden Sie sich erneut an. Nicht gesendete Arbeit bleibt auf diesem Gerät erhalten.',
    invalidServerAddress: 'Geben Sie eine Adresse wie kehrtag.example.com ein.',
    insecureServerAddress: 'Die Adresse muss mit https:// beginnen.',
    serverUnreachable: 'Der Server ist nicht erreichbar. Prüfen Sie Ihre Verbindung.',
    unexpectedResponse: 'Unter dieser Adresse antwortet kein Kehrtag-Server.',
    serverError: 'Der Server hat ein Problem. Bitte versuchen Sie es später erneut.',
    databaseUnavailable:
      'Der Server ist kurz nicht verfügbar. Bitte versuchen Sie es gleich erneut.',
    invalidRequest: 'Der Server konnte diese Eingabe nicht verarbeiten.',
    requestTooLarge: 'Die Daten sind zu groß zum Senden.',
    forbidden: 'Das darf nur der Meister.',
    notFound: 'Diesen Eintrag gibt es auf dem Server nicht.',
    mailNotConfigured:
      'Der Server kann keine E-Mails senden. Bitte fragen Sie Ihren Administrator.',
    alreadyInvited:
      'Unter dieser Adresse ist schon {{name}} eingeladen. Ziehen Sie diese Einladung zuerst zurück.',
    invitationRedeemed:
      'Diese Person hat sich schon angemeldet. Das Konto lässt sich nur noch deaktivieren.',
    memberHasWork: 'Übergeben Sie zuerst die Liegenschaften und Termine dieser Person.',
    emailTaken: 'Zu dieser E-Mail-Adresse gibt es schon ein Konto.',
    lastMaster: 'Ein Kehrbezirk braucht mindestens einen aktiven Meister.',
    invitationNotSent:
      'Die Einladung konnte nicht gesendet werden. Prüfen Sie die Adresse und versuchen Sie es erneut.',
  },
};
