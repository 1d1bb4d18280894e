export const photos = {
  takePhoto: 'Take the photo',
  gallery: 'Choose from the gallery',
  torchOn: 'Turn the light on',
  torchOff: 'Turn the light off',
  cameraFailed: {
    title: 'The camera did not start',
    message: 'You can also choose a photo from the gallery.',
  },
  readFailed: 'The photo could not be read. Please try another one.',
  permission: {
    title: 'No access to the camera',
    message: 'The app needs it only for the photo. You can also use the gallery.',
    allow: 'Allow the camera',
    openSettings: 'Open the phone’s settings',
  },
};
