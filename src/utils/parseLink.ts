import {isValidCode, normalizeCode} from '@nightjar/domain';

export type AppLink =
  | {type: 'signIn'; email: string; code: string}
  | {type: 'invite'; code: string}
  | {type: 'night'; nightId: string};

// React Native's URL class misreads custom schemes, so links are matched explicitly.
const LINK_PATTERN =
  /^(?:nightjar:\/\/|https?:\/\/[^/?#]+\/)([\w-]+)(?:\/([^/?#]*))?\/?(?:\?([^#]*))?(?:#.*)?$/i;
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

export function parseLink(url: string): AppLink | null {
  const [, resource, id = '', query = ''] =
    url.trim().match(LINK_PATTERN) ?? [];
  if (resource === 'invite' && isValidCode(id)) {
    return {type: 'invite', code: normalizeCode(id)};
  }
  if (resource === 'night' && UUID_PATTERN.test(id)) {
    return {type: 'night', nightId: id};
  }
  const email = getQueryValue(query, 'email');
  const code = getQueryValue(query, 'code');
  return resource === 'sign-in' && email && code
    ? {type: 'signIn', email, code}
    : null;
}

/** Reads a code from typed text, or from a pasted message that contains its link. */
export function extractCode(text: string): string | null {
  const link = parseLink(
    text.split(/\s/).find(word => word.includes('://')) ?? '',
  );
  const code = link && 'code' in link ? link.code : text;
  return isValidCode(code) ? normalizeCode(code) : null;
}

function getQueryValue(query: string, name: string): string | null {
  const pair = query.split('&').find(entry => entry.startsWith(`${name}=`));
  try {
    return pair === undefined
      ? null
      : decodeURIComponent(pair.slice(name.length + 1));
  } catch {
    return null;
  }
}
