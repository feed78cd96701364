import { router, Stack } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NotFoundScreen } from '@/src/features/shell/components/NotFoundScreen';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { SystemBars } from '@/src/shared/layout/SystemBars';
import { activateRootDoubleTapGuard } from '@/src/shared/ui/DoubleTapGuard';
import { RoundButton } from '@/src/shared/ui/RoundButton';
import { clearPhotoViewerRequest, type PhotoViewerRequest, usePhotoViewerRequest } from '@/src/stores/photoViewer';
import { spacing } from '@/src/theme/tokens';
import { ColorSchemeContext } from '@/src/theme/useColors';

import { PhotoThumbnail } from './PhotoThumbnail';
import { ZoomablePhoto } from './ZoomablePhoto';

/** Shows what `openPhotoViewer` requested. It is dark in both themes. */
export function PhotoViewerScreen(): ReactNode {
  const request = usePhotoViewerRequest();
  useEffect(() => {
    return () => clearPhotoViewerRequest();
  }, []);

  if (!request) return <NotFoundScreen />;
  return (
    <ColorSchemeContext value="dark">
      {/* From iOS 26 a swipe anywhere goes back, which competes with panning the photo. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <SystemBars style="light" />
      <PhotoViewer {...request} />
    </ColorSchemeContext>
  );
}

function PhotoViewer({ title, paths, initialPath, onRemove }: PhotoViewerRequest): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [selectedPath, setSelectedPath] = useState(initialPath);

  function removePhoto(): void {
    onRemove(selectedPath);
    activateRootDoubleTapGuard();
    router.back();
  }

  return (
    <Screen>
      <ScreenHeader
        title={title}
        actions={
          <RoundButton icon="trash-can-outline" color="negative" label={t('photos.remove')} onPress={removePhoto} />
        }
      />
      <ZoomablePhoto key={selectedPath} path={selectedPath} label={title} />
      <View style={[styles.thumbnails, { marginBottom: insets.bottom }]}>
        {paths.length > 1 &&
          paths.map((path, index) => (
            <PhotoThumbnail
              key={path}
              path={path}
              label={t('photos.position', { number: index + 1, total: paths.length })}
              isSelected={path === selectedPath}
              onPress={() => setSelectedPath(path)}
            />
          ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
