export const onboarding = {
  tagline: 'Your books, on your phone only',
  chooseLanguage: 'Choose a language',
};
