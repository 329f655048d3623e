import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../shared';
import type {DiscoverFiltersProps} from './DiscoverFilters';

export function NoEvents({
  cityId,
  criteria: {period, search, category},
  onChange,
}: DiscoverFiltersProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFiltered = search.trim() !== '' || category !== undefined;
  const periodName = typeof period === 'number' ? 'date' : period;
  const otherWindow = period === 'tonight' ? 'weekend' : 'tonight';
  return (
    <EmptyState
      icons={['ticket', 'masksTheater']}
      title={t('discover.emptyTitle')}
      message={t(
        `discover.emptyMessages.${isFiltered ? 'filtered' : periodName}`,
        {city: t(`cities.${cityId}`)},
      )}
      action={{
        label: t(`discover.switchTo.${otherWindow}`),
        onPress: () => onChange({period: otherWindow}),
      }}
      secondaryAction={
        isFiltered
          ? {
              label: t('common.clearFilters'),
              onPress: () => onChange({search: '', category: undefined}),
            }
          : {
              label: t('discover.findBar'),
              onPress: () => navigation.navigate('Tabs', {screen: 'Map'}),
            }
      }
    />
  );
}
