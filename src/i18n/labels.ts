import type {CityId} from '@nightjar/domain';
import type {TFunction} from 'i18next';
import {getFailureCode, type FailureCode} from '../services/api/ApiError';
import type {Night} from '../services/api/generated';
import {listGoingMembers} from '../utils/nights';

export function getNightTitle(
  t: TFunction,
  night: {title: string; city: CityId},
): string {
  return (
    night.title || t('nights.defaultTitle', {city: t(`cities.${night.city}`)})
  );
}

/** A code from a newer server gets the general message. */
export function getFailureMessage(t: TFunction, code: FailureCode): string {
  return t([`errors.${code}`, 'errors.internal_error']);
}

export function getErrorMessage(t: TFunction, error: unknown): string {
  return getFailureMessage(t, getFailureCode(error));
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** "3 still out · 2 home", or null until someone is home. */
export function getHomeSummary(t: TFunction, night: Night): string | null {
  const homeCount = night.members.filter(
    member => member.homeAt !== null,
  ).length;
  const outCount = listGoingMembers(night).filter(
    member => member.homeAt === null,
  ).length;
  return homeCount === 0
    ? null
    : joinDetails(
        outCount > 0 && t('home.outCount', {count: outCount}),
        t('home.homeCount', {count: homeCount}),
      );
}
