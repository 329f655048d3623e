import 'intl-pluralrules';
import 'react-native-get-random-values';
import {v4 as generateUuid} from 'uuid';

declare const crypto: {randomUUID?: () => string};

// ical-generator calls `randomUUID`. Without an options object, `generateUuid` would call it too.
crypto.randomUUID ??= () => generateUuid({});
