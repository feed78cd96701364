/** Built-in currencies. Their names are translations, keyed by the currency code. */
export const CURRENCY_PRESETS = {
  AFN: { name: 'Afghani', symbol: 'Af', decimals: 2 },
  USD: { name: 'US dollar', symbol: '$', decimals: 2 },
  PKR: { name: 'Pakistani rupee', symbol: 'Rs', decimals: 0 },
  EUR: { name: 'Euro', symbol: '€', decimals: 2 },
  // The toman (ten rials) has no ISO 4217 code.
  TOMAN: { name: 'Iranian toman', symbol: 'T', decimals: 0 },
  AED: { name: 'UAE dirham', symbol: 'Dh', decimals: 2 },
  SAR: { name: 'Saudi riyal', symbol: 'SR', decimals: 2 },
} as const;

export type CurrencyPresetKey = keyof typeof CURRENCY_PRESETS;

export const CURRENCY_PRESET_KEYS = Object.keys(CURRENCY_PRESETS) as CurrencyPresetKey[];

/** Built-in categories. Their names are translations, keyed by the preset key. */
export const CATEGORY_PRESETS = {
  general: { group: 'default', icon: 'shape-outline' },
  food: { group: 'household', icon: 'food-apple-outline' },
  homeRent: { group: 'household', icon: 'home-outline' },
  utilities: { group: 'household', icon: 'water-outline' },
  heating: { group: 'household', icon: 'fire' },
  transport: { group: 'household', icon: 'car-outline' },
  medical: { group: 'household', icon: 'medical-bag' },
  school: { group: 'household', icon: 'school-outline' },
  airtime: { group: 'household', icon: 'cellphone' },
  clothing: { group: 'household', icon: 'tshirt-crew-outline' },
  ceremonies: { group: 'household', icon: 'gift-outline' },
  charity: { group: 'household', icon: 'hand-heart-outline' },
  other: { group: 'household', icon: 'dots-horizontal-circle-outline' },
  stock: { group: 'shop', icon: 'package-variant-closed' },
  shopRent: { group: 'shop', icon: 'storefront-outline' },
  wages: { group: 'shop', icon: 'account-group-outline' },
  electricity: { group: 'shop', icon: 'lightning-bolt-outline' },
  generator: { group: 'shop', icon: 'gas-station-outline' },
  freight: { group: 'shop', icon: 'truck-outline' },
  taxes: { group: 'shop', icon: 'file-document-outline' },
  meals: { group: 'shop', icon: 'tea-outline' },
  repairs: { group: 'shop', icon: 'wrench-outline' },
  stationery: { group: 'shop', icon: 'pencil-outline' },
  internet: { group: 'shop', icon: 'wifi' },
  commission: { group: 'shop', icon: 'percent-outline' },
} as const;

export type CategoryPresetKey = keyof typeof CATEGORY_PRESETS;

export const CATEGORY_PRESET_KEYS = Object.keys(CATEGORY_PRESETS) as CategoryPresetKey[];

/** Icon names are stored in databases and backups, so a name is never removed from this list. */
export const CATEGORY_ICON_NAMES = [
  ...Object.values(CATEGORY_PRESETS).map((preset) => preset.icon),
  ...(['cart-outline', 'sprout-outline', 'sheep', 'airplane', 'baby-face-outline'] as const),
];

export type CategoryIcon = (typeof CATEGORY_ICON_NAMES)[number];
