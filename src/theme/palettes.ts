export interface Palette {
  top: string;
  bottom: string;
  accent: string;
  highlight: string;
  shadow: string;
}

export const PALETTES = {
  ember: {
    top: '#43106B',
    bottom: '#F5456B',
    accent: '#FFA63D',
    highlight: '#FFEBC2',
    shadow: '#1B0733',
  },
  cobalt: {
    top: '#131C8C',
    bottom: '#4173FF',
    accent: '#FF86BD',
    highlight: '#FFEDF3',
    shadow: '#090D3F',
  },
  jade: {
    top: '#04332F',
    bottom: '#16B07C',
    accent: '#D6F55E',
    highlight: '#F6FFE3',
    shadow: '#031C1B',
  },
  crimson: {
    top: '#6B0A2A',
    bottom: '#EE3447',
    accent: '#FFB84D',
    highlight: '#FFF1D9',
    shadow: '#260412',
  },
  violet: {
    top: '#241070',
    bottom: '#9456FF',
    accent: '#58F0D0',
    highlight: '#F4EFFF',
    shadow: '#120738',
  },
  amber: {
    top: '#B81F35',
    bottom: '#FF8F2B',
    accent: '#FFDC4A',
    highlight: '#FFF7E3',
    shadow: '#380C22',
  },
  lagoon: {
    top: '#072A52',
    bottom: '#12A9BD',
    accent: '#FF8B6B',
    highlight: '#FFF2DE',
    shadow: '#04172E',
  },
} satisfies Record<string, Palette>;

/** For avatars and map pins, under dark text. */
export const PASTELS = {
  orange: '#FFB35C',
  blue: '#7DB4FF',
  pink: '#FF8FBF',
  teal: '#5FDCCB',
  purple: '#BDA0FF',
  yellow: '#F2DC6B',
  coral: '#FF9580',
  lime: '#B5DE7A',
};

/** A stable number from an id, so that a record keeps its look on every screen. */
export function getVariant(id: string): number {
  return Number.parseInt(id.slice(-4), 16) || 0;
}

export const PALETTE_COUNT = Object.keys(PALETTES).length;

export function getPalette(id: string): Palette {
  return (
    Object.values(PALETTES)[getVariant(id) % PALETTE_COUNT] ?? PALETTES.cobalt
  );
}

export function getAvatarColor(userId: string): string {
  const colors = Object.values(PASTELS);
  return colors[getVariant(userId) % colors.length] ?? PASTELS.orange;
}
