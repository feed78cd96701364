export const vendors = {
  title: 'Vendors',
  label: 'Vendor',
  add: 'Add vendor',
  newTitle: 'New vendor',
  editTitle: 'Edit vendor',
  saved: 'Vendor saved',
  search: 'Search vendors',
  none: 'No vendor',
  hiddenCount_one: 'Search to find {{count, digits}} more vendor.',
  hiddenCount_other: 'Search to find {{count, digits}} more vendors.',
  empty: {
    title: 'No vendors yet',
    message: 'Add the people and shops you buy from, to see what you spend with each and message them on WhatsApp.',
  },
  noMatch: {
    title: 'No vendor found',
    message: 'Check the spelling, or search by WhatsApp number.',
  },
  allArchived: {
    title: 'No active vendors',
    message: 'All your vendors are archived. Show them, or add a new one.',
  },
  photo: {
    title: 'Vendor photo',
    add: 'Add photo',
    change: 'Change photo',
  },
  whatsApp: {
    label: 'WhatsApp number',
    hint: 'Optional. Outside Afghanistan, start with + and the country code.',
    result: 'Will be saved as {{number}}',
  },
};
