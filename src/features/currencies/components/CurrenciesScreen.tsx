import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrencies } from '@/src/providers/BooksContext';
import { Notice } from '@/src/shared/feedback/Notice';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenFooter } from '@/src/shared/layout/ScreenFooter';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { ScrollContent } from '@/src/shared/layout/ScrollContent';
import { joinCaptionParts } from '@/src/shared/lib/direction';
import { getCurrencyName } from '@/src/shared/lib/recordNames';
import { Button } from '@/src/shared/ui/Button';
import { ListRow } from '@/src/shared/ui/ListRow';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { useLanguage } from '@/src/stores/language';

import { CurrencyTile } from './CurrencyTile';

export function CurrenciesScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const currencies = useCurrencies();
  return (
    <Screen>
      <ScreenHeader title={t('currencies.title')} />
      <ScrollContent>
        <RowGroup>
          {currencies.map((currency) => (
            <ListRow
              key={currency.code}
              title={getCurrencyName(currency, language)}
              subtitle={joinCaptionParts(
                [currency.code, t('currencies.decimalCount', { count: currency.decimals })],
                language,
              )}
              leading={<CurrencyTile code={currency.code} />}
              showChevron
              onPress={() => router.navigate({ pathname: '/currencies/form', params: { currencyCode: currency.code } })}
            />
          ))}
        </RowGroup>
        <Notice kind="info" message={t('currencies.hint')} />
      </ScrollContent>
      <ScreenFooter>
        <Button label={t('currencies.add')} icon="plus" onPress={() => router.navigate('/currencies/form')} />
      </ScreenFooter>
    </Screen>
  );
}
