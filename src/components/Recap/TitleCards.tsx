import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useParticipants} from '../../hooks/useParticipants';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import type {Night} from '../../services/api/generated';
import {PALETTES, type Palette} from '../../theme/palettes';
import {spacing} from '../../theme/tokens';
import type {RecapTitle, RecapTitleKind} from '../../utils/recap';
import {
  AvatarStack,
  Column,
  GradientCard,
  Grid,
  Icon,
  Text,
  type IconName,
} from '../shared';

const TITLE_ARTWORK: Record<
  RecapTitleKind,
  {icon: IconName; palette: Palette}
> = {
  host: {icon: 'crown', palette: PALETTES.ember},
  lastOneHome: {icon: 'moon', palette: PALETTES.violet},
  marathon: {icon: 'personRunning', palette: PALETTES.lagoon},
  firstRound: {icon: 'beerMugEmpty', palette: PALETTES.crimson},
};

export function TitleCards({
  night,
  titles,
}: {
  night: Night;
  titles: RecapTitle[];
}): ReactNode {
  return (
    <Grid columnCount={2}>
      {titles.map(title => (
        <TitleCard key={title.kind} night={night} title={title} />
      ))}
    </Grid>
  );
}

function TitleCard({
  night,
  title: {kind, userIds, value},
}: {
  night: Night;
  title: RecapTitle;
}): ReactNode {
  const {t} = useTranslation();
  const {formatTime} = useTimeFormat(night.city);
  const persons = userIds.map(useParticipants(night).getParticipant);
  const names = persons.map(person => person.displayName).join(', ');
  const {icon, palette} = TITLE_ARTWORK[kind];
  const titleName = t(`recap.titles.${kind}`);
  const reason =
    kind === 'host' || kind === 'marathon'
      ? t(`recap.reasons.${kind}`, {count: value})
      : t(`recap.reasons.${kind}`, {time: formatTime(value)});

  return (
    <GradientCard
      palette={palette}
      style={styles.card}
      emblem={<Icon name={icon} size={30} color="onPoster" />}>
      <AvatarStack
        persons={persons}
        size={30}
        maxCount={3}
        ringColor={palette.top}
      />
      <Column
        accessible
        role="group"
        aria-label={`${titleName}: ${names}`}
        accessibilityHint={reason}>
        <Text variant="label" color="onPoster" numberOfLines={2}>
          {names}
        </Text>
        <Text variant="headline" color="onPoster">
          {titleName}
        </Text>
        <Text variant="footnote" color="onPosterMuted">
          {reason}
        </Text>
      </Column>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.lg,
  },
});
