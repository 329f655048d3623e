import type {Coordinates} from '@nightjar/domain';
import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Loadable} from '../../hooks/Loadable';
import type {Venue, VenueList} from '../../services/api/generated';
import {PALETTES} from '../../theme/palettes';
import {spacing} from '../../theme/tokens';
import {
  Column,
  Divider,
  EmptyState,
  ListSkeleton,
  LoadableContent,
} from '../shared';
import {VenueAttribution, VenueRow} from '../Venues/VenueRow';

interface VenueResultsProps {
  source: Loadable<VenueList>;
  origin: Coordinates;
  onSelect: (venue: Venue) => void;
  onClearFilters: () => void;
}

export function VenueResults({
  source,
  origin,
  onSelect,
  onClearFilters,
}: VenueResultsProps): ReactNode {
  const {t} = useTranslation();
  return (
    <LoadableContent
      source={source}
      errorTitle={t('venues.unavailable')}
      skeleton={<ListSkeleton rowCount={10} thumbnailSize={44} />}>
      {list =>
        list.venues.length === 0 ? (
          <EmptyState
            icons={['martiniGlass', 'utensils']}
            scene="tour"
            palette={PALETTES.lagoon}
            title={t('map.emptyTitle')}
            message={t('map.emptyMessage')}
            action={{label: t('common.clearFilters'), onPress: onClearFilters}}
          />
        ) : (
          <FlashList
            data={list.venues}
            keyExtractor={venue => venue.id}
            renderItem={({item}) => (
              <VenueRow venue={item} origin={origin} onPress={onSelect} />
            )}
            ItemSeparatorComponent={Divider}
            ListFooterComponent={
              <Column padding="xxl">
                <VenueAttribution list={list} />
              </Column>
            }
            maintainVisibleContentPosition={{disabled: true}}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
          />
        )
      }
    </LoadableContent>
  );
}

const styles = StyleSheet.create({content: {paddingHorizontal: spacing.xs}});
