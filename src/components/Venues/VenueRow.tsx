import {getDistanceMetres, type Coordinates} from '@nightjar/domain';
import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Loadable} from '../../hooks/Loadable';
import {joinDetails} from '../../i18n/labels';
import type {Venue, VenueList} from '../../services/api/generated';
import {Banner, ListRow, Text} from '../shared';
import {VenueTile} from './VenueSymbols';

export function formatDistance(
  t: TFunction,
  from: Coordinates,
  to: Coordinates,
): string {
  const metres = Math.round(getDistanceMetres(from, to) / 10) * 10;
  return metres < 1000
    ? t('venues.metres', {distance: metres})
    : t('venues.kilometres', {distance: Math.round(metres / 100) / 10});
}

interface VenueRowProps {
  venue: Venue;
  origin: Coordinates;
  onPress: (venue: Venue) => void;
}

export function VenueRow({venue, origin, onPress}: VenueRowProps): ReactNode {
  const {t} = useTranslation();
  return (
    <ListRow
      leading={<VenueTile type={venue.type} />}
      title={venue.name}
      subtitle={joinDetails(t(`venues.type.${venue.type}`), venue.address)}
      trailing={
        <Text variant="footnote" color="muted" isNumeric>
          {formatDistance(t, origin, venue)}
        </Text>
      }
      onPress={() => onPress(venue)}
    />
  );
}

export function VenueAttribution({list}: {list: VenueList}): ReactNode {
  return (
    <Text variant="micro" color="muted" align="center">
      {joinDetails(...list.attributions)}
    </Text>
  );
}

export function VenuesUnavailable({
  source,
  message,
}: {
  source: Loadable<VenueList>;
  message?: string;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <Banner
      icon="triangleExclamation"
      title={t('venues.unavailable')}
      message={message}
      action={{label: t('common.retry'), onPress: source.refetch}}
    />
  );
}
