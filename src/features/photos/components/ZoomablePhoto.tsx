import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MessageState } from '@/src/shared/feedback/MessageState';
import { ScrollContent } from '@/src/shared/layout/ScrollContent';
import { AppText } from '@/src/shared/ui/AppText';
import { durations, spacing } from '@/src/theme/tokens';

import { NO_ZOOM, scaleZoom, translateZoom } from '../lib/zoom';
import { StoredPhoto } from './StoredPhoto';

const DOUBLE_TAP_SCALE = 2.5;

/** A photo that fills its parent, with pinch, pan and double tap. `label` is its accessible name. */
export function ZoomablePhoto({ path, label }: { path: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const zoom = useSharedValue(NO_ZOOM);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const layout = { viewport, aspectRatio };
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    'worklet';
    zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, layout));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      zoom.set(translateZoom(zoom.get(), { x: changeX, y: changeY }, layout));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      'worklet';
      const factor = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming({ ...scaleZoom(NO_ZOOM, factor, { x, y }, layout) }, { duration: durations.medium }));
    });

  if (hasLoadFailed) {
    return (
      <ScrollContent>
        <MessageState
          icon="image-off-outline"
          isError
          title={t('photos.missing.title')}
          message={t('photos.missing.message')}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
        <View
          accessible
          role="img"
          aria-label={label}
          style={styles.viewport}
          onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        >
          <Animated.View style={[styles.photo, zoomStyle]}>
            <StoredPhoto
              path={path}
              contentFit="contain"
              // By default the photo is decoded at the size of its view, which blurs it when zoomed.
              allowDownscaling={false}
              style={styles.photo}
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              onError={() => setHasLoadFailed(true)}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <AppText variant="caption" color="secondaryText" align="center" style={styles.hint}>
        {t('photos.zoomHint')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, pointerEvents: 'none' },
  hint: { paddingTop: spacing.md, paddingHorizontal: spacing.screenEdge },
});
