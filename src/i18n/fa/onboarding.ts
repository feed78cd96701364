import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  tagline: 'حساب و کتاب شما، فقط در تلفون خودتان',
  chooseLanguage: 'زبان را انتخاب کنید',
};
