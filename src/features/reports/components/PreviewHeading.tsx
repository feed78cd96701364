import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/shared/ui/AppText';
import { spacing } from '@/src/theme/tokens';

interface PreviewHeadingProps {
  leading: ReactNode;
  title: string;
  captions: string[];
}

/** Names a document at the top of its preview. */
export function PreviewHeading({ leading, title, captions }: PreviewHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      {leading}
      <View style={styles.titles}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {captions.map((caption) => (
          <AppText key={caption} variant="caption" color="secondaryText">
            {caption}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xs },
  titles: { flex: 1 },
});
