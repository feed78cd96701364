export const presets = {
  currencies: {
    AFN: {
      name: 'Afghani',
      unit: 'AFN',
    },
    USD: {
      name: 'US dollar',
      unit: 'USD',
    },
    PKR: {
      name: 'Pakistani rupee',
      unit: 'PKR',
    },
    EUR: {
      name: 'Euro',
      unit: 'EUR',
    },
    TOMAN: {
      name: 'Iranian toman',
      unit: 'TOMAN',
    },
    AED: {
      name: 'UAE dirham',
      unit: 'AED',
    },
    SAR: {
      name: 'Saudi riyal',
      unit: 'SAR',
    },
  },
  categories: {
    general: 'General',
    food: 'Food',
    homeRent: 'House rent',
    utilities: 'Utilities',
    heating: 'Heating',
    transport: 'Transport',
    medical: 'Medical',
    school: 'School',
    airtime: 'Airtime',
    clothing: 'Clothing',
    ceremonies: 'Ceremonies',
    charity: 'Charity',
    other: 'Other',
    stock: 'Stock',
    shopRent: 'Shop rent',
    wages: 'Wages',
    electricity: 'Electricity',
    generator: 'Generator',
    freight: 'Freight',
    taxes: 'Taxes',
    meals: 'Meals',
    repairs: 'Repairs',
    stationery: 'Stationery',
    internet: 'Internet',
    commission: 'Commission',
  },
};
