export const chat = {
  title: 'Ask',
  disclosure: 'An AI answers and can be wrong. Not medical advice.',
  intro: {
    title: 'What would you like to know?',
    message:
      'The AI knows your profile and your totals of the last 7 days. The chat is stored only on this phone.',
  },
  suggestions: {
    dinner: 'What could I still eat today?',
    week: 'How did my last 7 days go?',
    protein: 'Am I getting enough protein?',
    snack: 'Which snacks suit my goal?',
  },
  question: 'Your question',
  placeholder: 'Ask about food',
  send: 'Send',
  stop: 'Stop the answer',
  aiAnswer: 'AI answer',
  waiting: 'Thinking…',
  checkPending: 'The allergy check follows when the answer ends.',
  cutOff: 'This answer was cut off.',
  unanswered: 'No answer arrived.',
  offline: 'You are offline. Answers need a connection.',
  notStored: 'The latest messages could not be stored. Free up some space on your phone.',
  check: {
    scope: 'We also warn of foods that the answer advises against.',
    notRated:
      'We found none of your allergens, but an answer is not an ingredient list. Read the labels.',
    noAllergies: 'Your profile lists no allergies.',
    allergiesOnly: 'Answers are not checked against medication or other health details.',
  },
  emergency: {
    title: 'This may be an emergency',
    message: 'If the symptoms are happening now, call 112 at once. Do not wait for an answer here.',
    call: 'Call 112',
    callFailed: 'This device cannot make calls. Dial 112 on a phone.',
  },
  clear: {
    action: 'Clear the chat',
    title: 'Clear the chat?',
    message: 'All questions and answers are deleted from this phone. There is no other copy.',
  },
  report: {
    action: 'Report this answer',
    title: 'Report this answer?',
    message:
      'This one answer is e-mailed to our team, with any health details that it mentions. Your questions and account details are not sent.',
    confirm: 'Report',
    sent: 'Reported. Thank you.',
    failed: 'The report could not be sent. Please try again later.',
  },
};
