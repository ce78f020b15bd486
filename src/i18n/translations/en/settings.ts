export const onboarding = {
  title: 'Gym Log',
  headline: 'Your log stays on your phone',
  intro: 'Sets, meals, supplements and bodyweight, with no account and no server.',
  aboutYou: 'About you (optional)',
  disclaimerTitle: 'Not a medical app',
  disclaimer:
    'Recovery, sleep, vitals and calorie estimates are training guidance only. They diagnose nothing and do not replace a doctor’s advice.',
  understand: 'I understand',
};

export const settings = {
  units: 'Units',
  language: 'Language',
  exercises: 'Exercises',
  systemLanguage: 'System',
  sections: {
    training: 'Training',
    nutrition: 'Nutrition and body',
    data: 'Your data',
    privacy: 'Privacy',
  },
  profile: {
    title: 'Profile',
    purpose: 'Used for your first calorie estimate and to score pull-ups and dips. Skip whatever you like.',
    sex: 'Sex',
    male: 'Male',
    female: 'Female',
    unstated: 'Not stated',
    birthYear: 'Birth year',
    heightCm: 'Height (cm)',
    heightIn: 'Height (in)',
    startWeight: 'Start weight ({{unit}})',
  },
};
