import {
  EVENT_CATEGORIES,
  type CityId,
  type EventCategory,
} from '@nightjar/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useChosenCity} from '../../context/ChosenCityContext';
import {useNow} from '../../hooks/useNow';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {sizes, spacing} from '../../theme/tokens';
import {
  Button,
  Chip,
  CitySheet,
  Column,
  DateTimeField,
  HeaderRow,
  Icon,
  IconButton,
  ListCard,
  ListRow,
  Row,
  ScrollRow,
  SearchField,
  SegmentedControl,
  SheetContent,
  Text,
  Touchable,
  useSheet,
} from '../shared';
import {CATEGORY_EMOJI, getCategoryLabel} from './categories';

export interface EventCriteria {
  /** A window, or an instant on the picked day. */
  period: 'tonight' | 'weekend' | number;
  search: string;
  category?: EventCategory;
}

export interface DiscoverFiltersProps {
  cityId: CityId;
  criteria: EventCriteria;
  onChange: (changes: Partial<EventCriteria>) => void;
}

export function DiscoverFilters({
  cityId,
  criteria,
  onChange,
}: DiscoverFiltersProps): ReactNode {
  const {period} = criteria;
  const {t} = useTranslation();
  const {openSheet} = useSheet();
  const [, setChosenCity] = useChosenCity();
  const {formatDay} = useTimeFormat(cityId);
  const pickedDay = typeof period === 'number' ? period : undefined;
  const pickDay = (): void =>
    openSheet(
      <DaySheet
        cityId={cityId}
        initialDay={pickedDay}
        onPick={day => onChange({period: day})}
      />,
    );

  return (
    <>
      <HeaderRow wrap>
        <Touchable
          accessibilityHint={t('discover.chooseCity')}
          style={styles.city}
          onPress={() =>
            openSheet(
              <CitySheet
                title={t('discover.chooseCity')}
                value={cityId}
                onSelect={setChosenCity}
              />,
            )
          }>
          <Text variant="title1">{t(`cities.${cityId}`)}</Text>
          <Icon name="chevronDown" size={15} color="accentText" />
        </Touchable>
        {/* Without the column, Yoga stretches the control to the row's width and wraps it. */}
        <Column>
          <SegmentedControl
            options={[
              {value: 'tonight', label: t('windows.tonight')},
              {value: 'weekend', label: t('windows.weekend')},
            ]}
            value={typeof period === 'number' ? null : period}
            onChange={window => onChange({period: window})}
          />
        </Column>
      </HeaderRow>
      <Row hasGutter gap="sm" style={styles.searchRow}>
        <Column grow>
          <SearchField
            label={t('discover.search')}
            value={criteria.search}
            onChangeText={search => onChange({search})}
          />
        </Column>
        {pickedDay === undefined ? (
          <IconButton
            icon="calendarDays"
            label={t('time.pickDate')}
            onPress={pickDay}
          />
        ) : (
          <Button
            size="small"
            variant="tinted"
            icon="calendarDays"
            label={formatDay(pickedDay)}
            onPress={pickDay}
          />
        )}
      </Row>
      <ScrollRow>
        <Chip
          label={t('common.all')}
          isSelected={criteria.category === undefined}
          onPress={() => onChange({category: undefined})}
        />
        {EVENT_CATEGORIES.map(category => (
          <Chip
            key={category}
            emoji={CATEGORY_EMOJI[category]}
            label={getCategoryLabel(t, 'categories', category, cityId)}
            isSelected={category === criteria.category}
            onPress={() => onChange({category})}
          />
        ))}
      </ScrollRow>
    </>
  );
}

function DaySheet({
  cityId,
  initialDay,
  onPick,
}: {
  cityId: CityId;
  initialDay?: number;
  onPick: (day: number) => void;
}): ReactNode {
  const {t} = useTranslation();
  const {closeSheet} = useSheet();
  const now = useNow();
  const [day, setDay] = useState(initialDay ?? now);
  return (
    <SheetContent
      title={t('time.pickDate')}
      message={t('discover.pickDateMessage')}>
      <ListCard>
        <ListRow
          icon="calendarDays"
          title={t('time.date')}
          trailing={
            <DateTimeField
              mode="date"
              label={t('time.date')}
              cityId={cityId}
              value={day}
              minimum={now}
              onChange={setDay}
            />
          }
        />
      </ListCard>
      <Button
        label={t('discover.showEvents')}
        onPress={() => closeSheet().then(() => onPick(day))}
      />
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  city: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
  },
  searchRow: {marginBottom: spacing.sm},
});
