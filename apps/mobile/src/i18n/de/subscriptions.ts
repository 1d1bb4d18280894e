import type { subscriptions as english } from '../en/subscriptions.ts';

export const subscriptions: typeof english = {
  title: 'Premium',
  productName: 'Photo Calorie Premium',
  status: {
    free: 'Hol dir Vollscans ohne Tageslimit',
    renews: 'Verlängert sich am {{date}}',
    ends: 'Endet am {{date}}',
  },
  quotaUsed: {
    title: 'Deine Vollscans für heute sind aufgebraucht',
    message: 'Um Mitternacht gibt es neue. Schnellscans mit Allergie-Check gehen immer.',
  },
  upgrade: {
    title: 'Jede Mahlzeit komplett prüfen',
    message: 'Vollscans beachten auch Erkrankungen und Medikamente. Schnellscans bleiben gratis.',
  },
  benefits: {
    unlimitedScans: 'Unbegrenzt viele Vollscans',
    allChecks: 'Alle deine Checks für jedes Foto',
  },
  consentNeeded: 'Vollscans brauchen auch mit Premium deine Einwilligung zu Gesundheitsdaten.',
  reviewConsent: 'Einwilligung ansehen',
  plans: 'Tarife',
  periods: {
    day_one: 'pro Tag',
    day_other: 'alle {{count}} Tage',
    week_one: 'pro Woche',
    week_other: 'alle {{count}} Wochen',
    month_one: 'pro Monat',
    month_other: 'alle {{count}} Monate',
    year_one: 'pro Jahr',
    year_other: 'alle {{count}} Jahre',
  },
  trials: {
    day_one: '{{count}} Tag gratis',
    day_other: '{{count}} Tage gratis',
    week_one: '{{count}} Woche gratis',
    week_other: '{{count}} Wochen gratis',
    month_one: '{{count}} Monat gratis',
    month_other: '{{count}} Monate gratis',
    year_one: '{{count}} Jahr gratis',
    year_other: '{{count}} Jahre gratis',
  },
  trialBeforePrice: '{{trial}}, dann',
  terms: {
    appStore:
      'Dein Apple Account wird bei der Bestätigung oder am Ende einer Gratisphase belastet. Das Abo verlängert sich automatisch, wenn du es nicht spätestens 24 Stunden vor Ende der Gratisphase oder Laufzeit im App Store kündigst.',
    googlePlay:
      'Dein Google-Play-Konto wird bei der Bestätigung oder am Ende einer Gratisphase belastet. Das Abo verlängert sich automatisch, wenn du es nicht vor Ende der Gratisphase oder Laufzeit bei Google Play kündigst.',
  },
  billedBy: {
    appStore: 'Apple rechnet dieses Abo ab. Du kannst es im App Store ändern oder kündigen.',
    googlePlay: 'Google rechnet dieses Abo ab. Du kannst es bei Google Play ändern oder kündigen.',
  },
  startTrial: 'Gratis testen',
  subscribe: 'Abonnieren',
  restore: 'Käufe wiederherstellen',
  manage: 'Abo verwalten',
  useQuickScan: 'Schnellscan nutzen',
  active: 'Premium ist aktiv',
  pending: 'Deine Zahlung wartet auf Freigabe. Premium startet, sobald der Store sie bestätigt.',
  noSubscription:
    'Wir haben kein aktives Abo gefunden. Prüfe, ob du das Store-Konto nutzt, mit dem du bezahlt hast.',
};
