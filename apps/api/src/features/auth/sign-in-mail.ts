import type { Language } from '@photo-calorie/domain';
import type { Mail } from '../../adapters/mail-sender/mail-sender.ts';

export const CODE_LIFETIME_MINUTES = 10;

export function createSignInMail(to: string, code: string, language: Language): Mail {
  if (language === 'de') {
    return {
      to,
      subject: `${code} ist dein Code für Photo Calorie`,
      text: `Dein Anmeldecode: ${code}\n\nEr gilt ${CODE_LIFETIME_MINUTES} Minuten. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.`,
    };
  }
  return {
    to,
    subject: `${code} is your Photo Calorie code`,
    text: `Your sign-in code: ${code}\n\nIt is valid for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this e-mail.`,
  };
}
