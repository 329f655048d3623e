import type {CityId} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useNow} from '../../hooks/useNow';
import {DateTimeField, ListCard, ListRow} from '../shared';

interface StartTimeCardProps {
  cityId: CityId;
  value: number;
  onChange: (startsAt: number) => void;
}

export function StartTimeCard(props: StartTimeCardProps): ReactNode {
  const {t} = useTranslation();
  const now = useNow();
  return (
    <ListCard>
      <ListRow
        icon="calendarDays"
        title={t('time.date')}
        trailing={
          <DateTimeField
            {...props}
            mode="date"
            label={t('time.date')}
            minimum={now}
          />
        }
      />
      <ListRow
        icon="clock"
        title={t('time.time')}
        subtitle={t(`cities.${props.cityId}`)}
        trailing={
          <DateTimeField {...props} mode="time" label={t('time.time')} />
        }
      />
    </ListCard>
  );
}
