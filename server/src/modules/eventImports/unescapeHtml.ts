const NAMED_ENTITIES = new Map(
  Object.entries({amp: '&', lt: '<', gt: '>', quot: '"', apos: "'", nbsp: ' '}),
);

/** Decodes numeric character references and the named ones that HTML escaping produces. */
export function unescapeHtml(text: string): string {
  return text
    .replace(/&#(\d{1,6}|x[\da-f]{1,5});/gi, (_entity, digits: string) =>
      String.fromCodePoint(Number(`0${digits}`)),
    )
    .replace(
      /&(\w+);/g,
      (entity, name: string) => NAMED_ENTITIES.get(name) ?? entity,
    );
}
