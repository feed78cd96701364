import type { en } from './en';
import { about } from './fa/about';
import { accounts } from './fa/accounts';
import { backup } from './fa/backup';
import { categories } from './fa/categories';
import { common } from './fa/common';
import { currencies } from './fa/currencies';
import { dashboard } from './fa/dashboard';
import { dates } from './fa/dates';
import { entries } from './fa/entries';
import { errors } from './fa/errors';
import { expenses } from './fa/expenses';
import { journals } from './fa/journals';
import { lock } from './fa/lock';
import { onboarding } from './fa/onboarding';
import { photos } from './fa/photos';
import { presets } from './fa/presets';
import { reports } from './fa/reports';
import { settings } from './fa/settings';
import { transfers } from './fa/transfers';
import { vendorProfile } from './fa/vendorProfile';
import { vendors } from './fa/vendors';

export const fa: typeof en = {
  about,
  accounts,
  backup,
  categories,
  common,
  currencies,
  dashboard,
  dates,
  entries,
  errors,
  expenses,
  journals,
  lock,
  onboarding,
  photos,
  presets,
  reports,
  settings,
  transfers,
  vendorProfile,
  vendors,
};
