export const backup = {
  title: 'Backup and restore',
  restore: 'Restore from a backup',
  restoreHint: 'Replaces the books on this phone',
  share: 'Share backup',
  save: 'Save to phone',
  explanation: 'A backup is one file with all your records and photos. Keep a copy off this phone.',
  privacyNotice: 'Anyone who has a backup file can read it, even if the app lock is on.',
  keepOpen: 'Keep Sarjam open until this is finished.',
  backupCancelled: 'Cancelled. No backup was made.',
  restoreCancelled: 'Cancelled. Your books have not changed.',
  chooseAnother: 'Another file',
  missingPhotos_one:
    '{{count, digits}} photo is no longer on this phone, so it is not in the backup. Everything else is.',
  missingPhotos_other:
    '{{count, digits}} photos are no longer on this phone, so they are not in the backup. Everything else is.',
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
  coverage: {
    none: 'This phone holds the only copy of your books.',
    complete: 'It holds everything in your books.',
    outdated: 'Your changes since {{date}} are only on this phone.',
  },
  counts: {
    accounts: 'Accounts',
    entries: 'Entries',
    expenses: 'Expenses',
    photos: 'Photos',
  },
  empty: {
    title: 'Bring your books here',
    message:
      'This phone has nothing to back up yet. If you have a Sarjam backup file, choose it to restore your records and photos.',
    action: 'Choose backup file',
  },
  steps: {
    writing: 'Making your backup',
    checking: 'Checking the file',
    restoring: 'Restoring your books',
  },
  confirmSent: {
    title: 'Was the file sent?',
    message: 'Check that it arrived where you sent it. Only then does it count as a backup.',
    confirm: 'Yes, it was sent',
    cancel: 'No, it was not',
  },
  confirmRestore: {
    title: 'Restore this backup?',
    message: 'It was made on {{date}}.',
    confirm: 'Restore backup',
  },
  confirmReplace: {
    title: 'Replace your books?',
    message: "The backup of {{date}} will replace all records and photos in Sarjam. This can't be undone.",
    confirm: 'Replace with backup',
  },
  comparison: {
    current: 'Now',
    backup: 'Backup',
    row: '{{name}}: {{currentCount, digits}} now, {{backupCount, digits}} in the backup',
    fewerRecords: 'This backup has fewer records.',
  },
  saved: {
    title: 'Backup saved',
    message:
      'The {{size, digits}} MB file is in the folder you chose. Copy it to a memory card, a computer or another phone too.',
  },
  shared: {
    title: 'Backup sent',
    message: 'Keep that {{size, digits}} MB file. With it you can restore your books on any phone.',
  },
  restored: {
    title: 'Your books are restored',
    message: 'Every record and photo from the backup of {{date}} is now on this phone.',
    action: 'See your books',
  },
  booksUnchanged: 'Your books have not changed.',
  failures: {
    not_a_backup: {
      title: 'Not a Sarjam backup',
      message: 'Choose the file that Sarjam saved or shared.',
    },
    damaged: {
      title: 'This backup is damaged',
      message: 'Part of the file is missing or altered. Copy it again, or use another backup.',
    },
    newer_version: {
      title: 'Update Sarjam first',
      message: 'A newer version of Sarjam made this backup. Update the app, then choose the file again.',
    },
    too_large: {
      title: 'This file is too large',
      message: 'It holds more than a Sarjam backup can. Check that it is the right file.',
    },
    not_enough_space: {
      title: 'Not enough space',
      message: 'Delete some videos or other large files from this phone, then try again.',
    },
    books_too_large: {
      title: 'Too large for one backup',
      message:
        'Your books hold more than one backup file can, so none was made. Export your statements and expenses as PDFs to keep a copy.',
    },
    backup_failed: {
      title: 'No backup was made',
      message: 'The file could not be written. Try again, or choose another place for it.',
    },
    restore_failed: {
      title: 'Could not restore',
      message: 'Check that the file is fully downloaded to this phone, then try again.',
    },
  },
};
