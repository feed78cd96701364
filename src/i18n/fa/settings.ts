import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'تنظیمات',
  general: 'عمومی',
  security: 'امنیت',
  yourData: 'معلومات شما',
  language: 'زبان',
  calendar: 'تاریخ هجری شمسی',
  theme: 'ظاهر برنامه',
  themes: {
    system: 'مثل تلفون',
    light: 'روشن',
    dark: 'تاریک',
  },
  reportName: {
    title: 'نام در راپورها',
    label: 'نام دکان یا فامیل',
    hint: 'در صفحه اصلی و بالای هر PDF نشان داده می‌شود. می‌توانید خالی بگذارید.',
  },
};
