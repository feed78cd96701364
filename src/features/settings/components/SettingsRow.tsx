import type { ReactNode } from 'react';

import { AppText } from '@/src/shared/ui/AppText';
import type { IconName } from '@/src/shared/ui/Icon';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListRow } from '@/src/shared/ui/ListRow';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  valueText?: string;
  onPress(): void;
}

/** A row that opens a sheet or a screen. */
export function SettingsRow({ icon, valueText, ...rowProps }: SettingsRowProps): ReactNode {
  const value = valueText !== undefined && (
    <AppText variant="label" color="secondaryText">
      {valueText}
    </AppText>
  );
  return <ListRow {...rowProps} leading={<IconTile icon={icon} />} trailing={value} showChevron />;
}
