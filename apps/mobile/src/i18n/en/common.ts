export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  loading: 'Loading',
  retry: 'Try again',
  save: 'Save',
  atLeast: 'at least {{amount}}',
  unknownAmount: 'unknown',
  numberOutOfRange: 'Enter a number from {{min}} to {{max}} {{unit}}.',
  textTooLong: 'The text is too long. At most {{maxLength}} characters fit.',
  loadFailed: 'This could not be loaded',
  offline: {
    title: 'You are offline',
    notLoaded: 'This will load as soon as you are connected again.',
  },
  crash: {
    title: 'This screen ran into a problem',
    message: 'Your saved entries are not affected.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here is not saved yet.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  tabs: {
    home: 'Home',
    settings: 'Settings',
  },
};
