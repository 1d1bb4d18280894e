import type { coaches as english } from '../en/coaches.ts';

export const coaches: typeof english = {
  unnamed: 'Ohne Namen',
  stale: 'Diese Ansicht ist vielleicht nicht aktuell. Prüfe deine Verbindung.',
  grants: {
    diary: {
      title: 'Tagebuch',
      scope: 'Mahlzeiten, Wasser und Bewegung. Ohne Gewicht und Kalorienziel.',
    },
    weight: { title: 'Gewicht', scope: 'Deine Gewichtseinträge der letzten zwölf Monate.' },
    scans: { title: 'Scans', scope: 'Deine gescannten Mahlzeiten, ohne Fotos.' },
    labs: { title: 'Laborwerte', scope: 'Alle Werte, die du gespeichert hast.' },
    mealPlan: {
      title: 'Wochenplan',
      scope: 'Deine geplanten Rezepte. Portionen nur zusammen mit deinem Gewicht.',
    },
    profileConditions: {
      title: 'Erkrankungen und Allergien',
      scope: 'Auch deine Medikamente sowie Checks und Notizen der geteilten Mahlzeiten.',
    },
  },
  name: {
    add: 'Namen angeben',
    member: 'Dein Coach braucht deinen Namen, um dich zu erkennen.',
    coach: 'Mitglieder sehen deinen Namen und deine E-Mail-Adresse, bevor sie etwas freigeben.',
  },
  access: {
    title: 'Coach-Zugriff',
    emptyTitle: 'Hol deinen Coach dazu',
    emptyMessage:
      'Gib deinem Coach einen Einladungscode. Sichtbar ist nur dein Name, bis du selbst etwas freigibst.',
    noEmail: 'Keine E-Mail-Adresse',
    readOnly:
      'Prüfe, ob das dein Coach ist. Diese Person kann lesen, was du einschaltest, und nichts ändern.',
    foodHint: 'Auch deine Mahlzeiten können auf eine Allergie oder Erkrankung hindeuten.',
    grantFailed: 'Die Änderung der Freigabe ist nicht bestätigt.',
    revoke: 'Zugriff entziehen',
    revokeTitle: '{{name}} den Zugriff entziehen?',
    revokeMessage: 'Er endet sofort. Um wieder zu teilen, brauchst du eine neue Einladung.',
  },
  invite: {
    create: 'Coach einladen',
    createAnother: 'Weitere Einladung',
    title: 'Einladungscode',
    validity: 'Für einen Coach, gültig bis {{time}}',
    nextStep: 'Sobald dein Coach ihn eingelöst hat, wählst du hier, was du freigibst.',
    share: 'Code teilen',
    message:
      'Ich möchte in Photo Calorie mit dir arbeiten. Melde dich als Coach an und gib diesen Einladungscode ein: {{code}}\nEr gilt einmal, bis {{time}}.',
    withdraw: 'Einladung zurückziehen',
    withdrawTitle: 'Einladung zurückziehen?',
    withdrawMessage: 'Der Code wird sofort ungültig.',
    limit:
      'Du hast {{maxCount}} Coaches und Einladungen. Entferne einen Eintrag, um wieder einzuladen.',
  },
  home: {
    title: 'Mitglieder',
    search: 'Nach Namen suchen',
    emptyTitle: 'Du betreust noch niemanden',
    emptyMessage:
      'Lass dir einen Einladungscode geben. Mitglieder erstellen ihn im Profil unter „Coach-Zugriff“.',
    noMatchTitle: 'Niemanden gefunden',
    noMatchMessage: 'Prüfe die Schreibweise oder suche nach einem Teil des Namens.',
    nothingShared: 'Noch nichts freigegeben',
    everythingShared: 'Alles freigegeben',
  },
  redeem: {
    title: 'Mitglied hinzufügen',
    hint: 'Tippe den Code ein oder füge die ganze Nachricht ein.',
    submit: 'Code einlösen',
  },
  client: {
    title: 'Mitglied',
    shared: 'Für dich freigegeben',
    notShared: 'Nicht freigegeben',
    notSharedHint: 'Nur {{name}} kann das freigeben, im Profil unter „Coach-Zugriff“.',
    locked: 'Gesperrt',
    lockedMessage: '{{name}} teilt diesen Bereich nicht mit dir.',
    noAccessTitle: 'Kein Zugriff',
    noAccessMessage:
      'Die Betreuung wurde beendet. Um weiterzumachen, brauchst du einen neuen Einladungscode.',
    showClients: 'Zur Übersicht',
    remove: 'Mitglied entfernen',
    removeTitle: '{{name}} entfernen?',
    removeMessage: 'Dein Zugriff endet sofort. Nur eine neue Einladung stellt ihn wieder her.',
    meal: 'Mahlzeit',
    noEntries: 'An diesem Tag wurde nichts eingetragen.',
    lastMonth: 'Die letzten 30 Tage',
    noWeights: 'In diesem Zeitraum wurde kein Gewicht eingetragen.',
    uncorrectedScans:
      'Scans zeigen, was auf dem Foto erkannt wurde. Korrekturen des Mitglieds stehen nur im Tagebuch.',
    noScans: 'Bisher wurde keine Mahlzeit gescannt.',
    noLabValues: 'Bisher wurde kein Laborwert gespeichert.',
    flaggedDays: 'Nicht jede Mahlzeit passt zu den Checks',
    noPlan: 'Für diese Woche ist nichts geplant.',
    noProfile: 'Das Profil ist noch nicht eingerichtet.',
    noPortions:
      'Die Kalorien gelten für eine Portion. Die geplanten Mengen würden das Gewicht verraten, das nicht freigegeben ist.',
    noChecks: 'Du siehst keine Checks, weil Erkrankungen und Allergien nicht freigegeben sind.',
    quickScan: 'Das war ein Schnellscan. Geprüft wurden nur Allergien.',
    allergens: 'Allergien',
    conditions: 'Erkrankungen',
    medications: 'Medikamente',
    noneStated: 'Keine angegeben',
    selfReported: 'Eigene Angaben des Mitglieds, nicht ärztlich bestätigt.',
  },
};
