import type { errors as english } from '../en/errors.ts';

export const errors: typeof english = {
  accountDeleted: 'Dieses Konto wurde gelöscht.',
  databaseUnavailable: 'Der Dienst ist gerade nicht verfügbar. Versuch es gleich noch einmal.',
  expiredCode: 'Dieser Code gilt nicht mehr. Fordere einen neuen an.',
  forbidden: 'Darauf hast du keinen Zugriff.',
  healthConsentRequired: 'Dafür brauchen wir deine Einwilligung zu Gesundheitsdaten.',
  internalError: 'Bei uns ist etwas schiefgegangen. Bitte versuch es noch einmal.',
  invalidAge: 'Prüfe dein Geburtsdatum. Du musst mindestens 16 sein.',
  invalidCode: 'Der Code stimmt nicht. Prüfe die Ziffern.',
  invalidInvite:
    'Dieser Code ist falsch, abgelaufen oder schon eingelöst. Prüfe ihn oder lass dir einen neuen geben.',
  invalidPhoto: 'Diese Datei ist kein lesbares Foto. Wähle ein anderes.',
  invalidRequest:
    'Der Server hat die Eingabe nicht angenommen. Prüfe sie auf ungewöhnliche Zeichen oder Werte.',
  mailUnavailable:
    'Die E-Mail konnte nicht gesendet werden. Prüfe die Adresse und versuch es noch einmal.',
  networkError:
    'Der Server ist nicht erreichbar. Prüfe deine Verbindung und versuch es noch einmal.',
  notFound: 'Das gibt es nicht mehr.',
  payloadTooLarge:
    'Das ist zu groß zum Senden. Versuch es mit einem kleineren Foto oder weniger Text.',
  quotaExceeded: 'Deine Vollscans für heute sind aufgebraucht. Schnellscans gehen weiterhin.',
  rateLimited: 'Zu viele Versuche. Bitte warte etwas und versuch es dann noch einmal.',
  storageFull:
    'Nicht gespeichert: Der Speicher deines Handys ist voll. Schaff etwas Platz und versuch es noch einmal.',
  unauthenticated: 'Deine Sitzung ist abgelaufen. Bitte melde dich neu an.',
  unexpectedError: 'Etwas ist schiefgegangen. Bitte versuch es noch einmal.',
  featureDisabled: 'Diese Funktion ist zurzeit abgeschaltet.',
  limitReached: 'Hier ist kein Platz mehr. Lösche etwas, das du nicht mehr brauchst.',
  unreadableLink: 'Dieser Link kann nicht gelesen werden',
  noRecipeFound: 'Wir haben darin keine Zutatenliste gefunden.',
  invalidModelReply:
    'Die Antwort war unvollständig, deshalb haben wir sie verworfen. Bitte versuch es noch einmal.',
  invalidPurchase:
    'Der Store hat diesen Kauf nicht bestätigt. Versuch es mit „Käufe wiederherstellen“.',
  purchaseOfAnotherAccount:
    'Dieses Abo gehört zu einem anderen Photo-Calorie-Konto. Melde dich mit diesem Konto an.',
  storeNotConfigured: 'Premium ist auf diesem Handy zurzeit nicht verfügbar.',
  storeUnavailable: 'Der Store konnte das nicht abschließen. Bitte versuch es noch einmal.',
  invalidAppleCredential:
    'Apple hat die Anmeldung nicht bestätigt. Versuch es noch einmal oder nutze deine E-Mail-Adresse.',
  appleSignInNotConfigured:
    'Die Anmeldung mit Apple ist nicht verfügbar. Bitte nutze deine E-Mail-Adresse.',
  appleUnavailable:
    'Apple ist gerade nicht erreichbar. Versuch es noch einmal oder nutze deine E-Mail-Adresse.',
  modelBusy: 'Gerade ist viel los. Versuch es gleich noch einmal.',
  modelUnavailable: 'Die KI ist gerade nicht verfügbar. Bitte versuch es später noch einmal.',
  modelTimeout: 'Die KI hat zu lange gebraucht. Bitte versuch es noch einmal.',
};
