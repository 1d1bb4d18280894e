import type { subscriptions as english } from '../en/subscriptions.ts';

export const subscriptions: typeof english = {
  subscription: 'Abo',
  productName: 'Photo Calorie Premium',
  levels: { free: 'Kostenlos', premium: 'Premium' },
  status: {
    free: 'Vollscans mit Tageslimit',
    renews: 'Verlängert sich am {{date}}',
    ends: 'Endet am {{date}}',
  },
  quotaUsed: {
    title: 'Deine Vollscans für heute sind aufgebraucht',
    message:
      'Um Mitternacht bekommst du neue. Schnellscans sind unbegrenzt und prüfen immer deine Allergien.',
  },
  upgrade: {
    title: 'Jede Mahlzeit komplett prüfen',
    message:
      'Mit Premium entfällt das Tageslimit. Schnellscans mit Allergie-Check bleiben immer kostenlos.',
  },
  benefits: {
    unlimitedScans: 'Unbegrenzt viele Vollscans',
    allChecks: 'Alle deine Checks für jedes Foto',
  },
  consentNeeded:
    'Vollscans brauchen auch mit Premium deine Einwilligung zu Gesundheitsdaten. Du kannst sie im Profil erteilen.',
  plans: 'Tarife',
  prices: {
    day_one: '{{price}} pro Tag',
    day_other: '{{price}} alle {{count}} Tage',
    week_one: '{{price}} pro Woche',
    week_other: '{{price}} alle {{count}} Wochen',
    month_one: '{{price}} pro Monat',
    month_other: '{{price}} alle {{count}} Monate',
    year_one: '{{price}} pro Jahr',
    year_other: '{{price}} alle {{count}} Jahre',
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
