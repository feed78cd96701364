import { about } from './en/about';
import { accounts } from './en/accounts';
import { backup } from './en/backup';
import { categories } from './en/categories';
import { common } from './en/common';
import { currencies } from './en/currencies';
import { dashboard } from './en/dashboard';
import { dates } from './en/dates';
import { entries } from './en/entries';
import { errors } from './en/errors';
import { expenses } from './en/expenses';
import { journals } from './en/journals';
import { lock } from './en/lock';
import { onboarding } from './en/onboarding';
import { photos } from './en/photos';
import { presets } from './en/presets';
import { reports } from './en/reports';
import { settings } from './en/settings';
import { transfers } from './en/transfers';
import { vendorProfile } from './en/vendorProfile';
import { vendors } from './en/vendors';

export const en = {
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
