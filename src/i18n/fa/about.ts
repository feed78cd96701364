import type { about as english } from '../en/about';

export const about: typeof english = {
  title: 'درباره و حریم خصوصی',
};
