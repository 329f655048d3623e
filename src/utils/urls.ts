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

/** The host of an http or https address, without any `user@` prefix that could disguise it. */
export function getWebHost(url: string): string | null {
  const authority = url.match(/^https?:\/\/([^/\\?#\s]+)/i)?.[1];
  return (
    authority
      ?.split('@')
      .at(-1)
      ?.toLowerCase()
      .replace(/^www\./, '') || null
  );
}

/** Release builds block clear-text traffic. */
export function upgradeToHttps(url: string): string {
  return url.replace(/^http:/i, 'https:');
}

export function isBrowsableUrl(url: string): boolean {
  return (
    /^https:\/\//i.test(url) || url === 'about:blank' || url === 'about:srcdoc'
  );
}
