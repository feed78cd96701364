export const about = {
  title: 'About and privacy',
  version: 'Version {{version}}',
  privacy: 'Privacy',
  changingPhones: 'Changing phones',
  openBackup: 'Make a backup',
  licence: 'Licence',
  topics: {
    offline: {
      title: 'Nothing is collected',
      text: 'Sarjam never uses the internet. It has no account, no advertising and no tracking.',
    },
    storage: {
      title: 'Stored on this phone only',
      text: 'Your accounts, expenses, vendors and photos are in Sarjam’s private storage, which other apps cannot read.',
    },
    passcode: {
      title: 'Your passcode',
      text: 'Only a scrambled form of it is kept, in the phone’s secure storage. Sarjam never sees your fingerprint or face.',
    },
    camera: {
      title: 'Camera and photos',
      text: 'Sarjam gets only the photos that you take or choose, and keeps them without their location.',
    },
    sharing: {
      title: 'What you share',
      text: 'A PDF or a backup leaves the phone only when you send it. Whoever has the file can read it.',
    },
    backup: {
      title: 'You need a backup file',
      text: 'Google and iCloud backups leave your books out, and uninstalling Sarjam erases them. Make a backup file, and restore it on the new phone.',
    },
    font: {
      title: 'Vazirmatn font',
      text: 'Copyright 2015 The Vazirmatn Project Authors. Used under the SIL Open Font License, Version 1.1.',
    },
  },
};
