import {createZoomGesture} from './zoomGesture';

/** Each step lists the horizontal positions of the fingers. */
function playGesture(...steps) {
  const {scale, offset, handlers} = createZoomGesture();
  const result = {zoom: 1, x: 0};
  scale.addListener(({value}) => (result.zoom = value));
  offset.x.addListener(({value}) => (result.x = value));
  for (const positions of steps) {
    const touches = positions.map(pageX => ({pageX, pageY: 0}));
    handlers.onResponderMove({nativeEvent: {touches}});
  }
  return result;
}

it('zooms by the change in the distance between two fingers', () => {
  expect(playGesture([100, 200], [50, 250]).zoom).toBe(2);
});

it('drags a zoomed photo without a jump when one finger lifts', () => {
  expect(playGesture([100, 200], [50, 250], [250], [280]).x).toBe(30);
});

it('does not drag a photo that is not zoomed', () => {
  expect(playGesture([100], [180]).x).toBe(0);
});
