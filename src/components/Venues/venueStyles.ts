import type {VenueType} from '@nightjar/domain';
import type {Venue} from '../../services/api/generated';
import {PASTELS} from '../../theme/palettes';
import {buildPlace, type Place} from '../../utils/stops';
import type {IconName} from '../shared';

export const VENUE_STYLES: Record<
  VenueType,
  {icon: IconName; emoji: string; color: string}
> = {
  bar: {icon: 'martiniGlass', emoji: '🍸', color: PASTELS.pink},
  pub: {icon: 'beerMugEmpty', emoji: '🍺', color: PASTELS.orange},
  club: {icon: 'music', emoji: '💃', color: PASTELS.purple},
  cafe: {icon: 'mugSaucer', emoji: '☕', color: PASTELS.teal},
  restaurant: {icon: 'utensils', emoji: '🍝', color: PASTELS.coral},
};

export function getVenuePlace({
  id,
  name,
  type,
  address,
  lat,
  lng,
}: Venue): Place {
  return buildPlace(name, {placeRef: id, venueType: type, address, lat, lng});
}
