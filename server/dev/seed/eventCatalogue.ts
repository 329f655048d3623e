import type {CityId, EventCategory} from '@nightjar/domain';

/** Every title and venue here is fictional. */
export const VENUE_NAMES: Record<CityId, Record<EventCategory, string>> = {
  london: {
    concert: 'The Copper Room',
    show: 'Café Paradiso',
    theatre: 'Marlowe’s Theatre',
    comedy: 'The Soho Attic',
    tour: 'Lamplighters’ Yard',
    museum: 'The Aldgrave Collection',
    other: 'Arch Nineteen',
  },
  'new-york': {
    concert: 'The Mercer Lounge',
    show: 'The Gilded Owl',
    theatre: 'The Halloran Theatre',
    comedy: 'Basement on Bleecker',
    tour: 'Old Ferry Steps',
    museum: 'The Vandermeer Museum',
    other: 'Loft 44',
  },
  paris: {
    concert: 'Le Caveau Doré',
    show: 'Cabaret de la Lune',
    theatre: 'Théâtre des Trois Ponts',
    comedy: 'Le Petit Rire',
    tour: 'Passage des Lanternes',
    museum: 'Musée Delorme',
    other: 'La Péniche Rose',
  },
  berlin: {
    concert: 'Kesselraum',
    show: 'Varieté Nachtfalter',
    theatre: 'Bühne am Ufer',
    comedy: 'Lachkeller',
    tour: 'Alte Schleuse',
    museum: 'Sammlung Hartig',
    other: 'Halle Null',
  },
  rome: {
    concert: 'Sala Aurora',
    show: 'Salone delle Stelle',
    theatre: 'Teatro del Vicolo',
    comedy: 'La Cantina Comica',
    tour: 'Fontana dei Gatti',
    museum: 'Palazzo Verani',
    other: 'Terrazza Sette',
  },
  budapest: {
    concert: 'Rézkürt Klub',
    show: 'Holdfény Orfeum',
    theatre: 'Rakpart Színház',
    comedy: 'Pince Színpad',
    tour: 'Lámpás udvar',
    museum: 'Várnai Gyűjtemény',
    other: 'Hatos Udvar',
  },
};

export const PROGRAMMES: Record<
  EventCategory,
  [title: string, description: string][]
> = {
  concert: [
    [
      'Midnight Brass Society',
      'Nine horns, two drummers and no set list, in a room small enough to feel the bass.',
    ],
    [
      'Glass Harbour',
      'Shimmering guitars and three-part harmonies on the last night of their tour.',
    ],
    [
      'Strings by Candlelight',
      'A quartet plays film scores among a thousand candles.',
    ],
    [
      'Odette Vane Trio',
      'Late, slow jazz from a pianist who takes requests after midnight.',
    ],
    [
      'Neon Orchard',
      'Analogue synths, a wall of light and choruses you will know by the second verse.',
    ],
  ],
  show: [
    [
      'Velvet Hour Cabaret',
      'Aerialists, torch songs and a host who remembers every latecomer.',
    ],
    ['Sleight', 'Close-up magic for sixty people. Bring your own deck.'],
    ['The Upside-Down Circus', 'Eight acrobats, one chandelier and no net.'],
  ],
  theatre: [
    [
      'The Paper Duchess',
      'A forger invents an aristocrat, who then turns up for dinner.',
    ],
    [
      'Last Train to Anywhere',
      'A new musical about six strangers and one delayed sleeper.',
    ],
    [
      'Twelve Empty Chairs',
      'A courtroom thriller in which the audience is the jury.',
    ],
  ],
  comedy: [
    [
      'Tight Five, Loose Ends',
      'Six comics try their newest five minutes. The front row is free for a reason.',
    ],
    [
      'Yes, And Then What?',
      'A whole film, improvised from the contents of your pockets.',
    ],
    ['The Late Heckle', 'Surprise guests drop in after their own shows.'],
  ],
  tour: [
    [
      'Ghosts and Gaslight',
      'Ninety minutes of alleys, scandals and unsolved disappearances.',
    ],
    [
      'The River After Dark',
      'The skyline from a small boat, with blankets and something warm to drink.',
    ],
  ],
  museum: [
    [
      'Late at the Gallery',
      'The collection after hours, with ten-minute talks and a DJ in the courtyard.',
    ],
    [
      'Rooms of Light',
      'Walk through eleven installations that only work at night.',
    ],
  ],
  other: [
    ['Mirrorball Social', 'Disco on vinyl until the first trains run.'],
    [
      'Sunrise Sound System',
      'Two rooms of house and garage, and breakfast for whoever lasts.',
    ],
    [
      'Silent Disco in the Stacks',
      'Three channels, one library and no shushing.',
    ],
  ],
};

/** One day's schedule. Hours past 24 are after midnight; prices are in whole pounds, euros or dollars. */
export const DAILY_SLOTS: {
  category: EventCategory;
  startHour: number;
  durationHours: number;
  price: number;
}[] = [
  {category: 'concert', startHour: 19, durationHours: 4, price: 24},
  {category: 'museum', startHour: 19.25, durationHours: 3, price: 0},
  {category: 'theatre', startHour: 19.5, durationHours: 3.25, price: 32},
  {category: 'tour', startHour: 20, durationHours: 1.5, price: 16},
  {category: 'theatre', startHour: 20.25, durationHours: 2, price: 45},
  {category: 'comedy', startHour: 21.25, durationHours: 2, price: 12},
  {category: 'show', startHour: 21.5, durationHours: 2.5, price: 18},
  {category: 'tour', startHour: 22, durationHours: 1.5, price: 21},
  {category: 'other', startHour: 23, durationHours: 6.5, price: 10},
  {category: 'comedy', startHour: 23.5, durationHours: 2, price: 8},
  {category: 'show', startHour: 24, durationHours: 3, price: 27},
  {category: 'concert', startHour: 24.5, durationHours: 5, price: 15},
  {category: 'other', startHour: 25, durationHours: 6, price: 14},
];
