import type { presets as english } from '../en/presets';

export const presets: typeof english = {
  currencies: {
    AFN: {
      name: 'افغانی',
      unit: 'افغانی',
    },
    USD: {
      name: 'دالر امریکایی',
      unit: 'دالر',
    },
    PKR: {
      name: 'کلدار پاکستانی',
      unit: 'کلدار',
    },
    EUR: {
      name: 'یورو',
      unit: 'یورو',
    },
    TOMAN: {
      name: 'تومان ایران',
      unit: 'تومان',
    },
    AED: {
      name: 'درهم امارات',
      unit: 'درهم',
    },
    SAR: {
      name: 'ریال سعودی',
      unit: 'ریال',
    },
  },
  categories: {
    general: 'عمومی',
    food: 'مواد خوراکی',
    homeRent: 'کرایه خانه',
    utilities: 'برق و آب',
    heating: 'گاز و چوب',
    transport: 'کرایه موتر',
    medical: 'داکتر و دوا',
    school: 'فیس مکتب',
    airtime: 'کریدیت موبایل',
    clothing: 'لباس',
    ceremonies: 'خوشی و غم',
    charity: 'خیرات و زکات',
    other: 'متفرقه',
    stock: 'خرید اجناس',
    shopRent: 'کرایه دکان',
    wages: 'معاش کارمندان',
    electricity: 'بل برق',
    generator: 'تیل جنراتور',
    freight: 'ترانسپورت و باربری',
    taxes: 'مالیه و شاروالی',
    meals: 'نان و چای',
    repairs: 'ترمیم',
    stationery: 'قرطاسیه',
    internet: 'انترنت',
    commission: 'کمیشن',
  },
};
