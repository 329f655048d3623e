import {getDistanceMetres} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useVenues} from '../../hooks/useCatalogue';
import type {CityEvent} from '../../services/api/generated';
import {removeDuplicates} from '../../utils/collections';
import {ListCard, Section, useSheet} from '../shared';
import {VenueAttribution, VenueRow} from '../Venues/VenueRow';
import {VenueSheet} from '../Venues/VenueSheet';

const SUGGESTION_COUNT = 4;

/** A suggestion only, so it is left out while loading and on failure. */
export function NearbyBars({event}: {event: CityEvent}): ReactNode {
  const {t} = useTranslation();
  const {openSheet} = useSheet();
  const bars = useVenues({...event, type: 'bar', limit: SUGGESTION_COUNT}).data;
  const pubs = useVenues({...event, type: 'pub', limit: SUGGESTION_COUNT}).data;
  const lists = [bars, pubs].filter(list => list !== undefined);
  const venues = lists
    .flatMap(list => list.venues)
    .sort(
      (left, right) =>
        getDistanceMetres(event, left) - getDistanceMetres(event, right),
    )
    .slice(0, SUGGESTION_COUNT);
  if (venues.length === 0) {
    return null;
  }
  return (
    <Section title={t('event.nearbyBars')}>
      <ListCard>
        {venues.map(venue => (
          <VenueRow
            key={venue.id}
            venue={venue}
            origin={event}
            onPress={() =>
              openSheet(
                <VenueSheet venue={venue} origin={event} originKind="event" />,
              )
            }
          />
        ))}
      </ListCard>
      <VenueAttribution
        list={{
          venues,
          attributions: removeDuplicates(
            lists.flatMap(list => list.attributions),
          ),
        }}
      />
    </Section>
  );
}
