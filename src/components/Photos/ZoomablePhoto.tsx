import {useRef, useState, type ReactNode} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {Photo} from '../shared';

const MAX_ZOOM = 5;

/** Pinch to zoom, and drag while zoomed in. */
export function ZoomablePhoto({url}: {url: string}): ReactNode {
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());
  const zoom = useRef(1);

  const pinch = usePinchGesture({
    onUpdate({scaleChange}) {
      zoom.current = Math.min(
        Math.max(zoom.current * scaleChange, 1),
        MAX_ZOOM,
      );
      scale.setValue(zoom.current);
      if (zoom.current === 1) {
        offset.setOffset({x: 0, y: 0});
        offset.setValue({x: 0, y: 0});
      }
    },
  });
  const pan = usePanGesture({
    onUpdate({translationX, translationY}) {
      if (zoom.current > 1) {
        offset.setValue({x: translationX, y: translationY});
      }
    },
    onDeactivate: () => offset.extractOffset(),
  });

  return (
    <GestureDetector gesture={useSimultaneousGestures(pinch, pan)}>
      <View style={styles.viewport}>
        <Animated.View
          style={[
            styles.photo,
            {transform: [...offset.getTranslateTransform(), {scale}]},
          ]}>
          <Photo url={url} resizeMode="contain" style={styles.photo} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  photo: {flex: 1, backgroundColor: 'transparent'},
});
