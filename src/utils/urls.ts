export function buildUrl(
  base: string,
  query: Record<string, string | number>,
): string {
  const pairs = Object.entries(query).map(
    ([name, value]) =>
      `${encodeURIComponent(name)}=${encodeURIComponent(value)}`,
  );
  return `${base}?${pairs.join('&')}`;
}
