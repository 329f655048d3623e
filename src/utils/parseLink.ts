import {isValidCode, normalizeCode} from '@nightjar/domain';

const NIGHT_SCREENS = ['Chat', 'Rides', 'SettleUp', 'Recap'] as const;
export type NightScreen = (typeof NIGHT_SCREENS)[number];

export type AppLink =
  | {type: 'signIn'; email: string; code: string}
  | {type: 'invite'; code: string}
  | {type: 'invites'}
  | {type: 'night'; nightId: string; screen?: NightScreen; billId?: string};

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
    const screen = NIGHT_SCREENS.find(
      name => name === getQueryValue(query, 'screen'),
    );
    return {
      type: 'night',
      nightId: id,
      screen,
      billId: getQueryValue(query, 'billId') ?? undefined,
    };
  }
  if (resource === 'invites') {
    return {type: 'invites'};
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
