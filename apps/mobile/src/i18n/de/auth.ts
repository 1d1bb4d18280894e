import type { auth as english } from '../en/auth.ts';

export const auth: typeof english = {
  headline: 'Wissen, was auf dem Teller ist',
  introduction:
    'Ein Foto zeigt dir Kalorien, Nährwerte und Hinweise zu deinen Allergien und deiner Gesundheit.',
  roleLabel: 'Ich bin hier als',
  roles: {
    member: 'Mitglied',
    coach: 'Coach',
  },
  roleHints: {
    member: 'Behalte deine eigene Ernährung im Blick.',
    coach: 'Kostenlos für Ernährungsberatung und Training.',
  },
  orUseEmail: 'oder mit einem Code per E-Mail',
  signingInWithApple: 'Anmeldung mit Apple läuft …',
  email: 'E-Mail-Adresse',
  invalidEmail: 'Gib eine Adresse wie name@example.com ein.',
  sendCode: 'Code anfordern',
  codeTitle: 'Schau in dein Postfach',
  codeSent: 'Wir haben einen 6-stelligen Code an {{email}} geschickt. Er gilt 10 Minuten.',
  code: 'Code',
  signIn: 'Anmelden',
  sendNewCode: 'Neuen Code senden',
  newCodeSent: 'Ein neuer Code ist unterwegs.',
};
