import type { MailLanguage } from '../../src/domain/account/accountSchemas';
import { INVITATION_LIFETIME_DAYS, RESET_LIFETIME_MINUTES } from './accountCodes';

interface CodeDetails {
  name: string;
  email: string;
  code: string;
}

interface InvitationDetails extends CodeDetails {
  districtName: string;
  serverUrl: string;
}

type MailTemplates<Details> = Record<
  MailLanguage,
  (details: Details) => { subject: string; text: string }
>;

export const INVITATION_TEMPLATES: MailTemplates<InvitationDetails> = {
  de: ({ name, email, code, districtName, serverUrl }) => ({
    subject: 'Ihre Einladung zu Kehrtag',
    text: `Guten Tag ${name},

Sie wurden zu „${districtName}“ eingeladen. Öffnen Sie die App Kehrtag, tippen Sie auf „Einladung einlösen“ und geben Sie ein:

E-Mail: ${email}
Code: ${code}
Serveradresse: ${serverUrl}

Der Code ist ${INVITATION_LIFETIME_DAYS} Tage gültig und lässt sich einmal verwenden.
`,
  }),
  en: ({ name, email, code, districtName, serverUrl }) => ({
    subject: 'Your invitation to Kehrtag',
    text: `Hello ${name},

You have been invited to “${districtName}”. Open the Kehrtag app, tap “Redeem invitation” and enter:

E-mail: ${email}
Code: ${code}
Server address: ${serverUrl}

The code is valid for ${INVITATION_LIFETIME_DAYS} days and works once.
`,
  }),
};

export const RESET_TEMPLATES: MailTemplates<CodeDetails> = {
  de: ({ name, code }) => ({
    subject: 'Ihr Code für ein neues Kehrtag-Passwort',
    text: `Guten Tag ${name},

mit diesem Code legen Sie in der App Kehrtag ein neues Passwort fest:

Code: ${code}

Er ist ${RESET_LIFETIME_MINUTES} Minuten gültig und lässt sich einmal verwenden. Falls Sie ihn nicht angefordert haben, müssen Sie nichts tun.
`,
  }),
  en: ({ name, code }) => ({
    subject: 'Your code for a new Kehrtag password',
    text: `Hello ${name},

Use this code in the Kehrtag app to set a new password:

Code: ${code}

It is valid for ${RESET_LIFETIME_MINUTES} minutes and works once. If you did not ask for it, there is nothing you need to do.
`,
  }),
};
