import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useNightEvent} from '../../hooks/useCatalogue';
import type {Night} from '../../services/api/generated';
import {EventRow} from '../Discover/EventCards';
import {Section} from '../shared';

/** The listing that the night was planned from, where each member can book a ticket. */
export function NightEvent({night}: {night: Night}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const event = useNightEvent(night);
  return (
    event && (
      <Section title={t('event.detailsAndTickets')} isFullWidth>
        <EventRow
          event={event}
          showsDay
          onPress={() => navigation.navigate('EventDetail', {event})}
        />
      </Section>
    )
  );
}
