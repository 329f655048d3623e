import {
  Animated,
  type GestureResponderHandlers,
  type NativeTouchEvent,
} from 'react-native';

const MAX_ZOOM = 5;

interface ZoomGesture {
  scale: Animated.Value;
  offset: Animated.ValueXY;
  handlers: GestureResponderHandlers;
}

interface TouchSample {
  touchCount: number;
  x: number;
  y: number;
  /** The distance between the first two fingers, or 1 for a single finger. */
  spread: number;
}

function sampleTouches(event: NativeTouchEvent): TouchSample {
  const [first = event, second = first] = event.touches;
  return {
    touchCount: event.touches.length,
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.max(
      1,
      Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
    ),
  };
}

/** Pinch to zoom, and drag while zoomed in. A gesture library would exceed the bytecode budget. */
export function createZoomGesture(): ZoomGesture {
  const scale = new Animated.Value(1);
  const offset = new Animated.ValueXY();
  let zoom = 1;
  let translation = {x: 0, y: 0};
  let previous: TouchSample | undefined;

  function applyMove(current: TouchSample): void {
    if (previous?.touchCount === current.touchCount) {
      zoom = Math.min(
        Math.max((zoom * current.spread) / previous.spread, 1),
        MAX_ZOOM,
      );
      translation =
        zoom === 1
          ? {x: 0, y: 0}
          : {
              x: translation.x + current.x - previous.x,
              y: translation.y + current.y - previous.y,
            };
      scale.setValue(zoom);
      offset.setValue(translation);
    }
    previous = current;
  }

  return {
    scale,
    offset,
    handlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: event => {
        previous = sampleTouches(event.nativeEvent);
      },
      onResponderMove: event => applyMove(sampleTouches(event.nativeEvent)),
    },
  };
}
