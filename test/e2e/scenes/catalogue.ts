import { ACCOUNT_SCENES } from './accounts';
import { BACKUP_SCENES } from './backup';
import { CATEGORY_SCENES } from './categories';
import { DASHBOARD_SCENES } from './dashboard';
import { ENTRY_SCENES } from './entries';
import { EXPENSE_SCENES } from './expenses';
import { JOURNAL_SCENES } from './journals';
import { LOCK_SCENES } from './lock';
import { REPORT_SCENES } from './reports';
import { SETTINGS_SCENES } from './settings';
import { SHELL_SCENES } from './shell';
import { VENDOR_SCENES } from './vendors';

/** Every screen, sheet and state. `npm run screenshots` captures them, and scenes.spec.ts audits them. */
export const SCENES = [
  ...SHELL_SCENES,
  ...DASHBOARD_SCENES,
  ...ACCOUNT_SCENES,
  ...ENTRY_SCENES,
  ...JOURNAL_SCENES,
  ...EXPENSE_SCENES,
  ...VENDOR_SCENES,
  ...CATEGORY_SCENES,
  ...REPORT_SCENES,
  ...SETTINGS_SCENES,
  ...LOCK_SCENES,
  ...BACKUP_SCENES,
];
