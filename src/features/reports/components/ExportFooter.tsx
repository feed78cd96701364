import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useLiveAnnouncement } from '@/src/shared/hooks/useLiveAnnouncement';
import { FooterButtons } from '@/src/shared/layout/FooterButtons';
import { ScreenFooter } from '@/src/shared/layout/ScreenFooter';
import { AppText } from '@/src/shared/ui/AppText';
import { Button } from '@/src/shared/ui/Button';
import { sizes, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { type BuildDocument, usePdfExport } from '../hooks/usePdfExport';

/** Print and Share. They give way to the progress while a PDF is being made. */
export function ExportFooter({ buildDocument }: { buildDocument: BuildDocument }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { isRendering, exportPdf } = usePdfExport(buildDocument);
  useLiveAnnouncement(isRendering ? t('reports.export.inProgress') : null);

  return (
    <ScreenFooter>
      {isRendering ? (
        <View
          accessible
          role="progressbar"
          aria-label={t('reports.export.inProgress')}
          aria-live="polite"
          style={styles.progress}
        >
          <ActivityIndicator aria-hidden color={colors.primary} />
          <AppText variant="bodyBold">{t('reports.export.inProgress')}</AppText>
        </View>
      ) : (
        <FooterButtons
          secondaryButton={
            <Button
              label={t('reports.export.print')}
              icon="printer-outline"
              variant="secondary"
              onPress={() => void exportPdf('print')}
            />
          }
        >
          <Button label={t('reports.export.share')} icon="tray-arrow-up" onPress={() => void exportPdf('share')} />
        </FooterButtons>
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  progress: {
    minHeight: sizes.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
