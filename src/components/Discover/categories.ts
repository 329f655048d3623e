import type {CityId, EventCategory} from '@nightjar/domain';
import type {TFunction} from 'i18next';

export const CATEGORY_EMOJI: Record<EventCategory, string> = {
  concert: '🎸',
  show: '✨',
  theatre: '🎭',
  comedy: '🎤',
  tour: '🧭',
  museum: '🏛️',
  other: '🎉',
};

/** `categories` are the plural names on chips, and `category` the name of one event's. */
export function getCategoryLabel(
  t: TFunction,
  form: 'category' | 'categories',
  category: EventCategory,
  cityId: CityId,
): string {
  const hasDistrict =
    category === 'theatre' && (cityId === 'london' || cityId === 'new-york');
  return hasDistrict
    ? t(`discover.theatreDistricts.${cityId}`)
    : t(`discover.${form}.${category}`);
}
