import { searchVendors } from '@/src/features/vendors/lib/vendorSearch';

const VENDORS = [
  { name: 'Haji Karim', whatsapp: '+93701234567' },
  { name: 'کریمی', whatsapp: '+93799000111' },
  { name: 'Shop 24', whatsapp: '' },
].map((vendor) => ({ ...vendor, id: vendor.name, photoPath: null, archived: false }));

test.each([
  ['', ['Haji Karim', 'کریمی', 'Shop 24']],
  ['KAR haj', ['Haji Karim']],
  ['arim', []],
  ['كريم', ['کریمی']],
  ['070 123', ['Haji Karim']],
  ['۰۷۹۹', ['کریمی']],
  ['+93 79', ['کریمی']],
  ['24', ['Shop 24']],
])('searching %j finds %j', (query, expectedNames) => {
  expect(searchVendors(VENDORS, query).map((vendor) => vendor.name)).toEqual(expectedNames);
});
