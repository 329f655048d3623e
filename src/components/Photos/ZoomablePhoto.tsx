import {useState, type ReactNode} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {Photo} from '../shared';
import {createZoomGesture} from './zoomGesture';

export function ZoomablePhoto({url}: {url: string}): ReactNode {
  const [{scale, offset, handlers}] = useState(createZoomGesture);
  return (
    <View style={styles.viewport} {...handlers}>
      <Animated.View
        style={[
          styles.photo,
          {transform: [...offset.getTranslateTransform(), {scale}]},
        ]}>
        <Photo url={url} resizeMode="contain" style={styles.photo} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  photo: {flex: 1, backgroundColor: 'transparent'},
});
