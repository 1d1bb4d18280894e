export const profiles = {
  setupTitle: 'Your profile',
  step: 'Step {{stepNumber}} of {{stepCount}}',
  next: 'Next',
  finish: 'Finish',
  skipProfile: 'Continue without a profile',
  skipProfileHint: 'Withdraws your consent. You get quick scans without personal checks.',
  none: 'None',
  topics: {
    body: {
      title: 'About you',
      heading: 'A little about you',
      introduction: 'We use this to work out your energy needs.',
    },
    activity: {
      title: 'Activity',
      heading: 'How active are you?',
      introduction: 'Think of a usual week.',
    },
    goal: {
      title: 'Goal',
      heading: 'What is your goal?',
      introduction: 'You can change it at any time.',
    },
    allergies: {
      title: 'Allergies',
      heading: 'Any allergies?',
      introduction: 'We check every meal for them, hidden sources included.',
    },
    health: {
      title: 'Health',
      heading: 'Any conditions or medication?',
      introduction: 'Your full scans and your plan are checked for what you choose.',
    },
    preferences: {
      title: 'Preferences',
      heading: 'How do you like to eat?',
      introduction: 'Your meal plan follows this. All of it is optional.',
    },
  },
  sex: 'Sex',
  sexHint: 'The calorie formula depends on it.',
  sexRequired: 'Choose one for the calorie formula.',
  sexes: {
    female: 'Female',
    male: 'Male',
  },
  birthDate: 'Date of birth',
  chooseBirthDate: 'Choose your date of birth',
  birthDateRequired: 'Your date of birth is missing.',
  invalidAge: 'The app is for ages {{min}} to {{max}}.',
  height: 'Height',
  weight: 'Weight',
  activities: {
    sedentary: {
      title: 'Mostly sitting',
      example: 'Desk work, hardly any sport',
    },
    light: {
      title: 'Lightly active',
      example: 'Walks, or sport on 1\u00a0to\u00a03\u00a0days',
    },
    moderate: {
      title: 'Active',
      example: 'On your feet a lot, or sport on 3\u00a0to\u00a05\u00a0days',
    },
    high: {
      title: 'Very active',
      example: 'Hard sport almost every day',
    },
    extreme: {
      title: 'Extremely active',
      example: 'Heavy physical work or competitive sport',
    },
  },
  goals: {
    lose: 'Lose weight',
    maintain: 'Maintain weight',
    gain: 'Gain weight',
  },
  rate: 'Pace per week',
  target: {
    title: 'Your daily target',
    method:
      'The target uses the Mifflin-St Jeor formula (1990) and 7,700\u00a0kcal per kilogram. If you have a condition, talk to your doctor before you change your diet.',
    limited: 'Target limited for safety',
    limits: {
      floor: 'We go no lower. With this target you can lose about {{rate}} a week.',
      lowExpenditure: 'Your energy needs are low, so your target is our daily minimum.',
      pregnancy: 'We plan no calorie deficit during pregnancy.',
      underage: 'We plan no calorie deficit under the age of 18.',
      underweight: 'We plan no calorie deficit below a BMI of 18.5.',
    },
  },
  intolerances: 'Intolerances',
  fructoseNotice:
    'The fructose check is for malabsorption. It is not suitable for hereditary fructose intolerance.',
  otherAllergens: 'Anything else?',
  otherAllergensPlaceholder: 'e.g. kiwi, tomato',
  allergenUnderstood: 'Understood as: {{names}}',
  allergenUnmatched:
    'We do not know “{{words}}”. Check the spelling. Otherwise we can only look for that name and never give an all-clear.',
  conditions: {
    hypertension: 'High blood pressure',
    diabetes2: 'Type 2 diabetes',
    cholesterol: 'High cholesterol',
    gout: 'Gout',
    ibs: 'Irritable bowel',
    celiac: 'Celiac disease',
    pregnancy: 'Pregnancy',
  },
  medicationsTitle: 'Medication',
  medicationsDescription: 'We check these four groups only. Ask your pharmacy about others.',
  medications: {
    statin: {
      title: 'Statins',
      examples: 'For example simvastatin, atorvastatin, Zocor',
    },
    anticoagulant: {
      title: 'Blood thinners',
      examples: 'Vitamin K antagonists such as warfarin, phenprocoumon, Marcumar',
    },
    tetracycline: {
      title: 'Tetracycline antibiotics',
      examples: 'For example doxycycline, minocycline',
    },
    antihypertensive: {
      title: 'Blood pressure drugs',
      examples: 'For example ramipril, candesartan, amlodipine',
    },
  },
  diets: {
    vegetarian: 'Vegetarian',
    vegan: 'Vegan',
    pescatarian: 'Pescatarian',
    noPork: 'No pork',
  },
  dislikes: 'What you dislike',
  searchDislike: 'Foods to leave out',
  searchDislikePlaceholder: 'e.g. olives',
  dislikeCount_one: '{{count}} dislike',
  dislikeCount_other: '{{count}} dislikes',
};
