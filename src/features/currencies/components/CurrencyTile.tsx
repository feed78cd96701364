import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/shared/ui/AppText';
import { defineStyles } from '@/src/theme/defineStyles';
import { radii, sizes } from '@/src/theme/tokens';

/** A currency's code in the position of a row's icon. */
export function CurrencyTile({ code }: { code: string }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      <AppText
        variant="label"
        color="primary"
        align="center"
        allowFontScaling={false}
        style={code.length > 3 && styles.longCode}
      >
        {code}
      </AppText>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  tile: {
    minWidth: sizes.iconTile,
    height: sizes.iconTile,
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.primaryTint,
  },
  longCode: { fontSize: 9 },
}));
