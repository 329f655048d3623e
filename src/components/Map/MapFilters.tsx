import {VENUE_TYPES, type CityId, type VenueType} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useChosenCity} from '../../context/ChosenCityContext';
import {
  Chip,
  CitySheet,
  Column,
  HeaderRow,
  IconButton,
  ScrollRow,
  SearchField,
  useSheet,
} from '../shared';
import {VENUE_STYLES} from '../Venues/venueStyles';

export interface VenueCriteria {
  search: string;
  type?: VenueType;
}

interface MapFiltersProps {
  cityId: CityId;
  criteria: VenueCriteria;
  onChange: (criteria: VenueCriteria) => void;
  onNearMe: () => void;
}

export function MapFilters({
  cityId,
  criteria,
  onChange,
  onNearMe,
}: MapFiltersProps): ReactNode {
  const {t} = useTranslation();
  const {openSheet} = useSheet();
  const [, setChosenCity] = useChosenCity();
  return (
    <>
      <HeaderRow>
        <Column grow>
          <SearchField
            label={t('map.search', {city: t(`cities.${cityId}`)})}
            value={criteria.search}
            onChangeText={search => onChange({...criteria, search})}
          />
        </Column>
        <IconButton
          icon="city"
          label={t('discover.chooseCity')}
          onPress={() =>
            openSheet(
              <CitySheet
                title={t('discover.chooseCity')}
                value={cityId}
                onSelect={setChosenCity}
              />,
            )
          }
        />
        <IconButton
          icon="locationArrow"
          label={t('map.nearMe')}
          onPress={onNearMe}
        />
      </HeaderRow>
      <ScrollRow>
        <Chip
          label={t('common.all')}
          isSelected={criteria.type === undefined}
          onPress={() => onChange({...criteria, type: undefined})}
        />
        {VENUE_TYPES.map(type => (
          <Chip
            key={type}
            emoji={VENUE_STYLES[type].emoji}
            label={t(`venues.types.${type}`)}
            isSelected={type === criteria.type}
            onPress={() => onChange({...criteria, type})}
          />
        ))}
      </ScrollRow>
    </>
  );
}
