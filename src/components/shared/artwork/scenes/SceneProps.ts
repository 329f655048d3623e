import type {Palette} from '../../../../theme/palettes';

/** A scene draws on a 400 × 400 canvas, above the poster's gradient. */
export interface SceneProps {
  palette: Palette;
}
