export const settings = {
  title: 'Settings',
  general: 'General',
  security: 'Security',
  yourData: 'Your data',
  language: 'Language',
  calendar: 'Gregorian dates',
  theme: 'Theme',
  themes: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  reportName: {
    title: 'Name on reports',
    label: 'Shop or family name',
    hint: 'Shown on the Dashboard and at the top of every PDF. You can leave it empty.',
  },
};
