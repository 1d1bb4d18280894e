export const profiles = {
  setupTitle: 'Your profile',
  step: 'Step {{stepNumber}} of {{stepCount}}',
  next: 'Next',
  finish: 'Finish',
  skipProfile: 'Withdraw consent and use quick scans only',
  none: 'None',
  topics: {
    body: {
      title: 'About you',
      introduction: 'This gives us your energy needs.',
    },
    activity: {
      title: 'Activity',
      introduction: 'What does a usual week look like?',
    },
    goal: {
      title: 'Goal',
      introduction: 'You can change it at any time.',
    },
    allergies: {
      title: 'Allergies',
      introduction: 'We check every meal for these, hidden sources included.',
    },
    health: {
      title: 'Health',
      introduction:
        'Choose your conditions and, below them, your medication. Each adds a check to your full scans.',
    },
    preferences: {
      title: 'Preferences',
      introduction: 'Your meal plan follows these.',
    },
  },
  sex: 'Sex',
  sexHint: 'Used only for the calorie formula.',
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
      example: 'Walks, or sport on 1 to 3 days',
    },
    moderate: {
      title: 'Active',
      example: 'On your feet a lot, or sport on 3 to 5 days',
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
      'The target uses the Mifflin-St Jeor formula (1990) and 7,700 kcal per kilogram. If you have a condition, talk to your doctor before you change your diet.',
    limited: 'Target limited for safety',
    limits: {
      floor: 'We go no lower. With this target you can lose about {{rate}} a week.',
      pregnancy: 'We plan no calorie deficit during pregnancy.',
      underage: 'We plan no calorie deficit under the age of 18.',
      underweight: 'We plan no calorie deficit below a BMI of 18.5.',
    },
  },
  intolerances: 'Intolerances',
  fructoseNotice:
    'The fructose check is for malabsorption. It is not suitable for hereditary fructose intolerance.',
  otherAllergens: 'Anything else?',
  otherAllergensHint: 'Separate foods with commas, for example: kiwi, tomato',
  allergenUnderstood: 'Understood as: {{names}}',
  allergenUnmatched:
    'We do not know “{{words}}”. We can only look for that name and will never give an all-clear.',
  conditions: {
    hypertension: 'High blood pressure',
    diabetes2: 'Type 2 diabetes',
    cholesterol: 'High cholesterol',
    gout: 'Gout',
    ibs: 'Irritable bowel',
    celiac: 'Celiac disease',
    pregnancy: 'Pregnancy',
  },
  medicationsTitle: 'Regular medication',
  medications: {
    statin: {
      title: 'Statins',
      examples: 'For example simvastatin, atorvastatin, Zocor',
    },
    anticoagulant: {
      title: 'Blood thinners',
      examples: 'For example warfarin, phenprocoumon, Marcumar',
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
  dislikes: 'Foods you dislike',
  searchDislike: 'Search for a food',
  dislikeCount_one: '{{count}} dislike',
  dislikeCount_other: '{{count}} dislikes',
};
