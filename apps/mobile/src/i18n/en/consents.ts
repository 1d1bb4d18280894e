export const consents = {
  title: 'You decide about your data',
  assurances: {
    location: 'Stored in the EU',
    photos: 'Photos are deleted after the scan',
    withdrawal: 'Withdraw at any time',
  },
  health: {
    title: 'Process my health data',
    text: 'I consent to the processing of my body data, allergies, conditions, medication, diary and lab values for my personal checks, plans and chat.',
    withdrawal:
      'Your personal checks stop, the allergy check included. Only quick scans remain, and coaches lose their access. Your health data is removed from this phone, your chat for good. You can then export or delete what is in your account.',
  },
  coachSharing: {
    title: 'Allow sharing with a coach',
    text: 'Optional. I consent to coaches whom I invite reading the categories that I choose for each.',
    withdrawal: 'All your coaches lose their access at once.',
  },
  disclaimer: {
    title: 'A wellness tool, not a medical device',
    text: 'All values are estimates. The allergy check only raises awareness: labels and what staff tell you remain binding. The app gives no diagnoses or dosage advice and does not replace your doctor or pharmacist.',
  },
  continue: 'Continue',
  healthConsentMissing: 'To continue, turn on “Process my health data”.',
  quickScansOnly: 'Scan without personal checks',
  withdrawTitle: 'Withdraw your consent?',
  withdraw: 'Withdraw',
  unsentTitle: 'Not everything is synced',
  unsent_one: '{{count}} change could not be synced. It will be lost if you withdraw now.',
  unsent_other: '{{count}} changes could not be synced. They will be lost if you withdraw now.',
  withdrawAnyway: 'Withdraw anyway',
};
