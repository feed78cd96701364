export const vendorProfile = {
  title: 'Vendor',
  totalSpent: 'Total spent',
  message: 'Message',
  whatsAppUnavailable: 'WhatsApp not available',
  noNumber: 'No WhatsApp number',
  addNumber: 'Add number',
  archivedNotice: 'This vendor is archived. Their expenses still count in your totals.',
  archiveHint: 'Hides the vendor from new expenses.',
  archived: 'Vendor archived',
  unarchived: 'Vendor unarchived',
  deleted: 'Vendor deleted',
  deletion: {
    title: 'Delete {{name, isolate}}?',
    message: "Their name, number and photo are removed from Sarjam. This can't be undone.",
    confirm: 'Delete vendor',
  },
  empty: {
    title: 'No expenses yet',
    message: 'What you buy from this vendor is listed here.',
  },
};
