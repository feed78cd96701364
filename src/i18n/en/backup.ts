export const backup = {
  title: 'Backup and restore',
  restore: 'Restore from a backup',
  lastMade: {
    never: 'No backup yet',
    today: 'Last made today',
    yesterday: 'Last made yesterday',
    daysAgo: 'Last made {{dayCount, digits}} days ago',
  },
  reminder: {
    title: 'Time for a backup',
    message: 'A month or more of your changes is only on this phone.',
    action: 'Back up now',
    dismiss: 'Not now',
  },
};
