import type {EventCategory} from '@nightjar/domain';
import {normalizeSearchText} from '../../searchText';

/** The first match wins, so "musical" is theatre and "comedy show" is comedy. Covers schema.org's event types. */
const CATEGORY_PATTERNS: [EventCategory, RegExp][] = [
  ['other', /^other$/],
  ['comedy', /\b(comedy|stand ?up|improv\b|kabarett|humou?r)/],
  ['theatre', /\b(theat|teatro|szinhaz|musicals?\b|drama|opera?\b)/],
  ['concert', /\b(concert|konzert|koncert|musi[ckq]|gigs?\b|jazz)/],
  [
    'museum',
    /\b(muse[eou]|muzeum|exhibit|exposition|ausstellung|mostra|kiallitas|galler|visualarts)/,
  ],
  ['tour', /\b(tours?|walks?|fuhrung|visit[ae]|seta)\b/],
  [
    'show',
    /\b(shows?\b|cabaret|circus|dance|ballet|screening|film|movie|spectacle|spettacolo)/,
  ],
];

export function guessCategory(text = ''): EventCategory | undefined {
  const words = normalizeSearchText(text);
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
}
