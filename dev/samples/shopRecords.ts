import type { AccountType } from '@/src/data/fields';
import type { Photo } from '@/src/data/records';
import { createAccount, setAccountArchived } from '@/src/data/repositories/accounts';
import { createPresetCategory } from '@/src/data/repositories/categories';
import { createVendor } from '@/src/data/repositories/vendors';
import type { IsoDate } from '@/src/shared/lib/isoDate';

import type { SampleContext } from './sampleContext';
import { writeStorefrontPhoto } from './shopPhotos';
import { SHOP_TEXT } from './shopText';

/** The ids of the records that the shop's entries and expenses refer to. */
export interface ShopRecords {
  accounts: Record<'till' | 'safe' | 'bank' | 'exchanger', string>;
  categories: Record<'stock' | 'shopRent' | 'wages' | 'freight' | 'meals', string>;
  vendors: Record<'flour' | 'oil' | 'landlord' | 'driver', string>;
}

export async function createShopRecords(context: SampleContext, openingDate: IsoDate): Promise<ShopRecords> {
  const { database, language } = context;
  const text = SHOP_TEXT[language];
  const addAccount = (name: string, type: AccountType, currencyCode: string, openingBalance: number): Promise<string> =>
    createAccount(database, { name, type, currencyCode, openingBalance, openingDate });
  // The numbers are invented: never dial or message them.
  const addVendor = (name: string, whatsapp = '', photo?: Photo): Promise<string> =>
    createVendor(database, { name, whatsapp, photoPath: photo?.path ?? null });

  await setAccountArchived(database, await addAccount(text.oldTill, 'cash', 'AFN', 0), true);
  return {
    accounts: {
      till: await addAccount(text.till, 'cash', 'AFN', 60_000_00),
      safe: await addAccount(text.safe, 'cash', 'USD', 5_500_00),
      bank: await addAccount(text.bank, 'bank', 'AFN', 120_000_00),
      exchanger: await addAccount(text.exchanger, 'sarafi', 'AFN', -6_300_00),
    },
    categories: {
      stock: await createPresetCategory(database, 'stock'),
      shopRent: await createPresetCategory(database, 'shopRent'),
      wages: await createPresetCategory(database, 'wages'),
      freight: await createPresetCategory(database, 'freight'),
      meals: await createPresetCategory(database, 'meals'),
    },
    vendors: {
      flour: await addVendor(
        text.flourVendor,
        '+93701234567',
        await writeStorefrontPhoto(context, '#2F7D5B', '#EFE6D0'),
      ),
      oil: await addVendor(text.oilVendor, '+93791234567', await writeStorefrontPhoto(context, '#B8432F', '#F0C33C')),
      landlord: await addVendor(text.landlord),
      driver: await addVendor(text.driver, '+93711234567'),
    },
  };
}
