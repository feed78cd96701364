import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { about } from '@/src/i18n/en/about';
import { AppText } from '@/src/shared/ui/AppText';
import type { IconName } from '@/src/shared/ui/Icon';
import { IconTile } from '@/src/shared/ui/IconTile';
import { spacing } from '@/src/theme/tokens';

/** A title and a paragraph. Unlike a `ListRow`, it never truncates its text. */
export function AboutTopic({ topic, icon }: { topic: keyof typeof about.topics; icon: IconName }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.topic}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <AppText variant="bodyBold">{t(`about.topics.${topic}.title`)}</AppText>
        <AppText color="secondaryText">{t(`about.topics.${topic}.text`)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.lg },
  text: { flex: 1 },
});
