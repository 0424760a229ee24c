import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { AppText } from '../../components';
import { useTranslator } from '../../components/language';
import { usePhotoUri } from '../../store/photos';
import { colors, space } from '../../theme';

const MOST_ZOOM = 6;
const SWIPE = 60;
const TAP_SLOP = 30;

const within = (value, low, high) => Math.min(high, Math.max(low, value));

// Pinch to zoom and drag to look around. At full size a drag turns the page.
const ZoomablePhoto = ({ photoId, zoom, onZoom, onToggleZoom, onSwipe }) => {
  const t = useTranslator();
  const fullUri = usePhotoUri(photoId, 'full');
  const smallUri = usePhotoUri(photoId, 'best');
  const uri = fullUri ?? smallUri;
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  const move = ({ by = 1, dx = 0, dy = 0 }) => {
    const { scale: before, x, y } = view.get();
    const scale = within(before * by, 1, MOST_ZOOM);
    const inFrame = (offset, length) =>
      within(offset, (length * (1 - scale)) / 2, (length * (scale - 1)) / 2);
    view.set({
      scale,
      x: inFrame((x * scale) / before + dx, frame.width),
      y: inFrame((y * scale) / before + dy, frame.height),
    });
  };

  useEffect(() => {
    if (view.get().scale !== zoom) {
      view.set({ scale: zoom, x: 0, y: 0 });
    }
  }, [view, zoom]);

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => move({ by: scaleChange }))
      .onEnd(() => onZoom(view.get().scale)),
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => move({ dx: changeX, dy: changeY }))
      .onEnd(({ translationX }) => {
        if (view.get().scale === 1 && Math.abs(translationX) > SWIPE) {
          onSwipe(-Math.sign(translationX));
        }
      }),
    // Without a limit, two quick swipes would count as a double tap.
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(TAP_SLOP)
      .onStart(onToggleZoom),
  );

  const zoomed = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  }, [view]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        style={styles.frame}
        onLayout={event => setFrame(event.nativeEvent.layout)}
      >
        {uri ? (
          <Animated.View style={[StyleSheet.absoluteFill, zoomed]}>
            <Image
              accessible
              accessibilityLabel={t('The photo')}
              source={{ uri }}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        ) : (
          <AppText center color={colors.onDark} style={styles.waiting}>
            {t('This photo has not reached this phone yet.')}
          </AppText>
        )}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.camera,
  },
  waiting: { padding: space.xl },
});

export default ZoomablePhoto;
