export const auth = {
  headline: 'Know what is on your plate',
  introduction: 'One photo gives you calories, nutrients and checks for your allergies and health.',
  roleLabel: 'I am here as a',
  roles: {
    member: 'Member',
    coach: 'Coach',
  },
  roleHints: {
    member: 'Track your own meals.',
    coach: 'Free for nutritionists and trainers.',
  },
  orUseEmail: 'or with a code by e-mail',
  signingInWithApple: 'Signing in with Apple…',
  email: 'E-mail address',
  invalidEmail: 'Enter an address such as name@example.com.',
  sendCode: 'Send me a code',
  codeTitle: 'Check your inbox',
  codeSent: 'We sent a 6-digit code to {{email}}. It is valid for 10 minutes.',
  code: 'Code',
  signIn: 'Sign in',
  sendNewCode: 'Send a new code',
  newCodeSent: 'A new code is on its way.',
};
