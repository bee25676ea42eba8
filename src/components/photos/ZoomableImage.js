import clamp from 'lodash/clamp';
import { useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { SPACING } from '../../config/theme';
import { IconButton } from '../common/IconButton';

const UNZOOMED = { scale: 1, x: 0, y: 0 };
const STEP_SCALE = 2.5;
const MAXIMUM_SCALE = 5;

/** Applies a zoom factor and a movement, and keeps the image's edges outside the frame. */
function moveView(view, { scaleChange = 1, changeX = 0, changeY = 0 }, frame) {
  const scale = clamp(view.scale * scaleChange, 1, MAXIMUM_SCALE);
  const limitOffset = (offset, change, length) => {
    const limit = (length * (scale - 1)) / 2;
    return clamp((offset * scale) / view.scale + change, -limit, limit);
  };
  return {
    scale,
    x: limitOffset(view.x, changeX, frame.width),
    y: limitOffset(view.y, changeY, frame.height),
  };
}

/** An image that fills its parent and zooms with a pinch, a double tap or a button. */
export function ZoomableImage({ uri, label }) {
  const frameRef = useRef({ width: 0, height: 0 });
  const [view, setView] = useState(UNZOOMED);
  const isZoomed = view.scale > 1;

  const onUpdate = event =>
    setView(current => moveView(current, event, frameRef.current));
  const toggleZoom = () =>
    setView(current =>
      current.scale > 1 ? UNZOOMED : { ...UNZOOMED, scale: STEP_SCALE },
    );
  const gesture = useSimultaneousGestures(
    usePinchGesture({ onUpdate }),
    usePanGesture({ onUpdate, averageTouches: true }),
    useTapGesture({ numberOfTaps: 2, onActivate: toggleZoom }),
  );

  const transform = [
    { translateX: view.x },
    { translateY: view.y },
    { scale: view.scale },
  ];
  return (
    <View style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View
          style={styles.frame}
          onLayout={event => {
            frameRef.current = event.nativeEvent.layout;
          }}
        >
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="none"
            style={[styles.image, { transform }]}
          />
        </View>
      </GestureDetector>
      <IconButton
        icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={isZoomed ? 'Zoom out' : 'Zoom in'}
        tone="neutral"
        onPress={toggleZoom}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
  button: { position: 'absolute', right: SPACING.lg, bottom: SPACING.lg },
});
