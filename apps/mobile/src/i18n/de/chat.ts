import type { chat as english } from '../en/chat.ts';

export const chat: typeof english = {
  title: 'Fragen',
  disclosure: 'Die KI kann sich irren. Kein ärztlicher Rat.',
  intro: {
    title: 'Was möchtest du wissen?',
    message:
      'Die KI kennt dein Profil und deine Nährwerte der letzten 7 Tage. Der Chat wird nur auf diesem Handy gespeichert.',
  },
  suggestions: {
    dinner: 'Was kann ich heute noch essen?',
    week: 'Wie liefen meine letzten 7 Tage?',
    protein: 'Esse ich genug Protein?',
    snack: 'Welche Snacks passen zu mir?',
  },
  question: 'Deine Frage',
  placeholder: 'Deine Frage …',
  send: 'Senden',
  stop: 'Antwort stoppen',
  aiAnswer: 'KI-Antwort',
  waiting: 'Denkt nach …',
  checkPending: 'Der Allergie-Check folgt am Ende der Antwort.',
  cutOff: 'Diese Antwort wurde abgebrochen.',
  unanswered: 'Keine Antwort erhalten.',
  offline: 'Du bist offline. Für Antworten brauchst du eine Verbindung.',
  notStored:
    'Die letzten Nachrichten wurden nicht gespeichert. Gib Speicherplatz auf deinem Handy frei.',
  check: {
    scope: 'Wir warnen auch vor Lebensmitteln, von denen die KI abrät.',
    notRated:
      'Wir haben keines deiner Allergene gefunden, aber eine Antwort ist keine Zutatenliste. Lies die Etiketten.',
    noAllergies: 'In deinem Profil stehen keine Allergien.',
    allergiesOnly: 'Medikamente und weitere Gesundheitsangaben prüfen wir hier nicht.',
  },
  emergency: {
    title: 'Das kann ein Notfall sein',
    message:
      'Wenn die Beschwerden gerade auftreten, ruf sofort die 112 an. Warte hier nicht auf eine Antwort.',
    call: '112 anrufen',
    callFailed: 'Dieses Gerät kann nicht telefonieren. Wähle die 112 auf einem Telefon.',
  },
  clear: {
    action: 'Chat leeren',
    title: 'Chat leeren?',
    message: 'Alle Fragen und Antworten werden von diesem Handy gelöscht. Es gibt keine Kopie.',
  },
  report: {
    action: 'Diese Antwort melden',
    title: 'Diese Antwort melden?',
    message:
      'Nur diese Antwort geht per E-Mail an unser Team, mit allen Gesundheitsangaben, die darin stehen. Deine Fragen und Kontodaten werden nicht gesendet.',
    confirm: 'Melden',
    sent: 'Gemeldet. Danke!',
    failed: 'Die Meldung konnte nicht gesendet werden. Versuch es später noch einmal.',
  },
};
