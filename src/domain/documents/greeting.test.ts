import { buildGreeting } from './greeting';

test.each([
  [
    { salutation: 'Frau', title: 'Prof. Dr. med.', familyName: 'Roth' },
    'feminine',
    'Prof. Dr. Roth',
  ],
  [{ salutation: ' herrn', title: 'Dipl.-Ing.', familyName: 'Roth' }, 'masculine', 'Roth'],
  [{ salutation: 'Fam.', familyName: 'Roth' }, 'family', 'Roth'],
  [{ salutation: 'Herr und Frau', familyName: 'Roth' }, 'neutral', 'A. Roth'],
  [{ familyName: 'Roth' }, 'neutral', 'A. Roth'],
  [{ organisation: 'A. Roth' }, 'organisation', 'A. Roth'],
  [{ salutation: 'Herr', name: 'B. Weiß', familyName: 'Weiß' }, 'neutral', 'A. Roth'],
])(
  'a letter to A. Roth with the contact %j has the form %s and the name %s',
  (contact, form, name) => {
    expect(buildGreeting('A. Roth', { name: 'A. Roth', ...contact })).toEqual({ form, name });
  },
);
