import {COLORS, TONES} from './colors';
import {PALETTES, PASTELS} from './palettes';

const MIN_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'input', 'bubble'];

/** Paints `#RRGGBB` or `#RRGGBBAA` layers from the bottom up, and returns channels from 0 to 1. */
function compositeLayers(layers) {
  return layers.reduce(
    (backdrop, color) => {
      const [red, green, blue, alpha = 1] = color
        .match(/[\dA-F]{2}/g)
        .map(hex => parseInt(hex, 16) / 255);
      return [red, green, blue].map(
        (channel, index) => channel * alpha + backdrop[index] * (1 - alpha),
      );
    },
    [0, 0, 0],
  );
}

function getLuminance(layers) {
  const [red, green, blue] = compositeLayers(layers).map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, backgroundLayers) {
  const luminances = [
    getLuminance(backgroundLayers),
    getLuminance([...backgroundLayers, foreground]),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('%s theme', (_scheme, colors) => {
  it.each(['text', 'muted', 'accentText', 'warning', 'danger'])(
    '%s meets AA on every surface',
    name => {
      expect(
        SURFACES.filter(
          surface =>
            getContrast(colors[name], [colors[surface]]) < MIN_CONTRAST,
        ),
      ).toEqual([]);
    },
  );

  it.each(['solid', 'accent', 'warning', 'danger', 'inverse'])(
    'the %s tone meets AA on screens and cards',
    tone => {
      const {foreground, background} = TONES[tone];

      expect(
        ['background', 'surface'].filter(
          surface =>
            getContrast(colors[foreground], [
              colors[surface],
              colors[background],
            ]) < MIN_CONTRAST,
        ),
      ).toEqual([]);
    },
  );
});

it.each(Object.entries(PALETTES))(
  'text on the %s poster meets AA',
  (_name, {top, shadow, accent}) => {
    const contrasts = [
      getContrast(COLORS.dark.onPosterMuted, [top]),
      getContrast(COLORS.dark.onPosterMuted, [shadow]),
      getContrast(accent, [shadow]),
    ];

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);

it('initials meet AA on every avatar colour', () => {
  expect(
    Object.values(PASTELS).filter(
      color => getContrast(COLORS.dark.onAvatar, [color]) < MIN_CONTRAST,
    ),
  ).toEqual([]);
});
