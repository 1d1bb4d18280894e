import type { photos as english } from '../en/photos.ts';

export const photos: typeof english = {
  takePhoto: 'Foto aufnehmen',
  gallery: 'Aus der Galerie wählen',
  torchOn: 'Licht einschalten',
  torchOff: 'Licht ausschalten',
  cameraFailed: {
    title: 'Die Kamera startet nicht',
    message: 'Du kannst auch ein Foto aus der Galerie wählen.',
  },
  readFailed: 'Das Foto konnte nicht gelesen werden. Bitte versuch ein anderes.',
  permission: {
    title: 'Kein Zugriff auf die Kamera',
    message: 'Die App braucht sie nur fürs Foto. Du kannst auch die Galerie nutzen.',
    allow: 'Kamera erlauben',
    openSettings: 'Einstellungen öffnen',
  },
};
