export const KEYWORD_TAGS = [
  'total',
  'due',
  'subtotal',
  // Labels the sum of a group of items, such as "Food".
  'category',
  'discount',
  'void',
  'tax',
  'tip',
  // Introduces tips that are proposed but not charged.
  'suggestion',
  // Marks a tax or service charge as part of another amount.
  'included',
  'payment',
  'change',
  'unitPrice',
  // Labels a number that is not a price, such as a table or a time.
  'metadata',
  // Accompanies other keywords without changing their meaning.
  'filler',
] as const;

export type KeywordTag = (typeof KEYWORD_TAGS)[number];

export type KeywordTable = Record<KeywordTag, string[]>;
