import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { VendorProfile } from '@/src/data/repositories/vendorTotals';
import { useMoneyFormatter } from '@/src/shared/hooks/useMoneyFormatter';
import { Columns } from '@/src/shared/layout/Columns';
import { isolateText } from '@/src/shared/lib/direction';
import { getCurrencyUnit } from '@/src/shared/lib/recordNames';
import { AppText } from '@/src/shared/ui/AppText';
import { BrandCard } from '@/src/shared/ui/BrandCard';
import { Button } from '@/src/shared/ui/Button';
import { MainFigure } from '@/src/shared/ui/MainFigure';
import { useLanguage } from '@/src/stores/language';
import { defineStyles } from '@/src/theme/defineStyles';
import { radii, spacing } from '@/src/theme/tokens';

import { useVendorProfileActions } from '../hooks/useVendorProfileActions';
import { formatPhoneNumber } from '../lib/phoneNumberFormat';
import { VendorAvatar } from './VendorAvatar';

/** Below this width, which grows with the system text size, the name moves under the photo. */
const MIN_NAME_WIDTH = 140;

interface VendorProfileCardProps extends VendorProfile {
  /** The currency whose total is the dominant figure, and in which a new expense starts. */
  currencyCode: string;
}

export function VendorProfileCard({ vendor, totals, currencyCode }: VendorProfileCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { fontScale } = useWindowDimensions();
  const { formatFigure } = useMoneyFormatter();
  const { openForm, openChat, toggleArchived } = useVendorProfileActions(vendor);
  const hasNumber = vendor.whatsapp !== '';

  return (
    <BrandCard style={styles.card}>
      <View style={styles.identity}>
        <View style={styles.avatarFrame}>
          <VendorAvatar vendor={vendor} size={64} />
        </View>
        <View style={[styles.titles, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          <AppText role="heading" variant="heading" color="onBrand">
            {isolateText(vendor.name, language)}
          </AppText>
          <AppText color="onBrandSecondary">
            {hasNumber ? formatPhoneNumber(vendor.whatsapp, language) : t('vendorProfile.noNumber')}
          </AppText>
        </View>
      </View>
      {totals.length > 0 && (
        <View accessible role="summary">
          <AppText variant="label" color="onBrandSecondary">
            {t('vendorProfile.totalSpent')}
          </AppText>
          {totals.map(({ currency, total }) => (
            <MainFigure
              key={currency.code}
              variant={currency.code === currencyCode ? 'mainAmount' : 'title'}
              figure={formatFigure(total, currency)}
              unit={getCurrencyUnit(currency, language)}
              color="onBrand"
              unitColor="onBrandSecondary"
            />
          ))}
        </View>
      )}
      <Columns minWidth={110}>
        {hasNumber ? (
          <Button label={t('vendorProfile.message')} icon="whatsapp" variant="accent" onPress={openChat} />
        ) : (
          <Button label={t('vendorProfile.addNumber')} variant="onBrand" onPress={openForm} />
        )}
        {vendor.archived ? (
          <Button label={t('common.unarchive')} variant="onBrand" onPress={toggleArchived} />
        ) : (
          <Button
            label={t('common.addButton.expense.name')}

            variant={hasNumber ? 'onBrand' : 'accent'}
            onPress={() =>
              router.navigate({ pathname: '/expense/form', params: { vendorId: vendor.id, currencyCode } })
            }
          />
        )}
      </Columns>
    </BrandCard>
  );
}

const useStyles = defineStyles((colors) => ({
  card: { gap: spacing.lg },
  identity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  avatarFrame: { padding: 2, borderRadius: radii.pill, backgroundColor: colors.surface },
  titles: { flexGrow: 1, maxWidth: '100%' },
}));
