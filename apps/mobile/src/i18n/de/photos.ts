import type { photos as english } from '../en/photos.ts';

export const photos: typeof english = {
  takePhoto: 'Foto aufnehmen',
  gallery: 'Aus der Galerie wählen',
  torchOn: 'Licht einschalten',
  torchOff: 'Licht ausschalten',
  cameraFailed: 'Die Kamera startet nicht. Du kannst ein Foto aus der Galerie wählen.',
  readFailed: 'Das Foto konnte nicht gelesen werden. Bitte versuch ein anderes.',
  permission: {
    title: 'Kein Zugriff auf die Kamera',
    message:
      'Die App braucht die Kamera nur für das Foto. Du kannst unten auch eines aus der Galerie wählen.',
    allow: 'Kamera erlauben',
    openSettings: 'Einstellungen öffnen',
  },
};
