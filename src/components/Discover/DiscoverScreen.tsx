import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useCity, useProfile} from '../../context/AccountContext';
import {useChosenCity} from '../../context/ChosenCityContext';
import {useEvents} from '../../hooks/useCatalogue';
import type {CityEvent} from '../../services/api/generated';
import {convertToWallClock, formatIsoDate} from '../../utils/cityTime';
import {
  ListSkeleton,
  LoadableContent,
  NextPageStatus,
  Screen,
  SyncBanner,
  usePullToRefresh,
} from '../shared';
import {DiscoverFilters, type EventCriteria} from './DiscoverFilters';
import {EventRow, FeaturedEventCard} from './EventCards';
import {NoEvents} from './NoEvents';

/** Every seventh event is a large card, which breaks up a long list. */
const isFeatured = (index: number): boolean => index % 7 === 0;

export function DiscoverScreen(): ReactNode {
  const navigation = useNavigation();
  const {homeCity} = useProfile();
  const [chosenCity] = useChosenCity();
  const city = useCity(chosenCity ?? homeCity);
  const [criteria, setCriteria] = useState<EventCriteria>({
    period: 'tonight',
    search: '',
  });
  const {period, search, category} = criteria;
  const periodFilter =
    typeof period === 'number'
      ? {date: formatIsoDate(convertToWallClock(city, period))}
      : {window: period};
  const source = useEvents({city: city.id, search, category, ...periodFilter});
  const refreshControl = usePullToRefresh(source);
  const filterProps = {
    cityId: city.id,
    criteria,
    onChange: (changes: Partial<EventCriteria>) =>
      setCriteria({...criteria, ...changes}),
  };

  function renderEvent({
    item: event,
    index,
  }: {
    item: CityEvent;
    index: number;
  }): ReactElement {
    const EventCard = isFeatured(index) ? FeaturedEventCard : EventRow;
    return (
      <EventCard
        event={event}
        showsDay={period !== 'tonight'}
        onPress={() => navigation.navigate('EventDetail', {event})}
      />
    );
  }

  return (
    <Screen>
      <DiscoverFilters {...filterProps} />
      <SyncBanner />
      <LoadableContent
        source={source}
        skeleton={<ListSkeleton cardHeight={290} thumbnailSize={68} />}>
        {events =>
          events.length === 0 ? (
            <NoEvents {...filterProps} />
          ) : (
            <FlashList
              key={`${city.id}:${period}:${category}`}
              data={events}
              renderItem={renderEvent}
              keyExtractor={event => event.id}
              getItemType={(_event, index) =>
                isFeatured(index) ? 'featured' : 'row'
              }
              maintainVisibleContentPosition={{disabled: true}}
              refreshControl={refreshControl}
              onEndReached={source.loadNextPage}
              ListFooterComponent={<NextPageStatus source={source} />}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
            />
          )
        }
      </LoadableContent>
    </Screen>
  );
}
