import type { auth as english } from '../en/auth.ts';

export const auth: typeof english = {
  headline: 'Wissen, was auf dem\u00a0Teller\u00a0ist',
  introduction: 'Ein Foto zeigt dir Kalorien, Nährwerte und mögliche Allergene.',
  illustration: { calories: 'etwa 540 kcal', allergen: 'Enthält Ei' },
  roleLabel: 'Ich bin hier als',
  roles: {
    member: 'Mitglied',
    coach: 'Coach',
  },
  coachHint:
    'Kostenlos für Ernährungsberatung und Training. Du siehst, was Mitglieder dir freigeben.',
  signingInWithApple: 'Anmeldung mit Apple läuft …',
  email: 'E-Mail-Adresse',
  emailPlaceholder: 'name@example.com',
  invalidEmail: 'Gib eine Adresse wie name@example.com ein.',
  sendCode: 'Code anfordern',
  orUseEmail: 'oder',
  codeTitle: 'Schau in dein Postfach',
  codeSent: 'Dein Code ist unterwegs an',
  code: 'Code',
  codeHint: '10 Minuten gültig. Schau auch im Spam-Ordner nach.',
  signIn: 'Anmelden',
  sendNewCode: 'Neuen Code anfordern',
  newCodeIn: 'Einen neuen Code gibt es in {{seconds}}\u00a0s.',
  newCodeSent: 'Ein neuer Code ist unterwegs.',
};
