export const photos = {
  takePhoto: 'Take the photo',
  gallery: 'Choose from the gallery',
  torchOn: 'Turn the light on',
  torchOff: 'Turn the light off',
  cameraFailed: 'The camera did not start. You can choose a photo from the gallery.',
  readFailed: 'The photo could not be read. Please try another one.',
  permission: {
    title: 'No access to the camera',
    message:
      'The app needs the camera only to take the photo. You can also choose one from the gallery below.',
    allow: 'Allow the camera',
    openSettings: 'Open the phone’s settings',
  },
};
