import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {getNightTitle, joinDetails} from '../../i18n/labels';
import type {Night} from '../../services/api/generated';
import {getPalette} from '../../theme/palettes';
import {radii, spacing} from '../../theme/tokens';
import {Column, Grid, NightPoster, Row, Text} from '../shared';

const MAX_ROUTE_COLUMNS = 4;

/** The poster, title and route. `children` are the figures under them. */
export function RecapSummary({
  night,
  posterHeight,
  children,
}: PropsWithChildren<{night: Night; posterHeight: number}>): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDay} = useTimeFormat(night.city);
  const palette = getPalette(night.id);
  return (
    <View style={[styles.summary, {backgroundColor: palette.shadow}]}>
      <NightPoster night={night} height={posterHeight} />
      <Column gap="md" style={styles.details}>
        <Column>
          <Text variant="overline" style={{color: palette.accent}}>
            {joinDetails(
              t(`cities.${night.city}`),
              formatDay(night.startedAt ?? night.startsAt),
            )}
          </Text>
          <Text role="heading" variant="display" color="onPoster">
            {getNightTitle(t, night)}
          </Text>
        </Column>
        {night.stops.length > 0 && <StopRoute night={night} />}
        <Row
          wrap
          gap="md"
          justify="space-between"
          style={[styles.figures, {borderTopColor: colors.onPosterTint}]}>
          {children}
        </Row>
      </Column>
    </View>
  );
}

export function RecapFigure({
  value,
  label,
}: {
  value: string | number;
  label: string;
}): ReactNode {
  return (
    <Column accessible style={styles.figure}>
      <Text variant="title1" color="onPoster">
        {value}
      </Text>
      <Text variant="footnote" color="onPosterMuted">
        {label}
      </Text>
    </Column>
  );
}

function StopRoute({night}: {night: Night}): ReactNode {
  const {formatTime} = useTimeFormat(night.city);
  const maxColumnCount = useHasLargeText() ? 2 : MAX_ROUTE_COLUMNS;
  const fill = {backgroundColor: getPalette(night.id).accent};
  return (
    <Grid columnCount={Math.min(night.stops.length, maxColumnCount)} gap="none">
      {night.stops.map(stop => (
        <Column key={stop.id} accessible>
          <Row style={styles.track}>
            <View style={[styles.dot, fill]} />
            {stop !== night.stops.at(-1) && (
              <View style={[styles.line, fill]} />
            )}
          </Row>
          <Text variant="micro" color="onPosterMuted" isNumeric>
            {formatTime(stop.at)}
          </Text>
          <Text
            variant="label"
            color="onPoster"
            numberOfLines={3}
            style={styles.stopName}>
            {stop.placeName}
          </Text>
        </Column>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  summary: {
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
  },
  details: {margin: spacing.lg, marginTop: spacing.md},
  figures: {paddingTop: spacing.md, borderTopWidth: 1},
  figure: {maxWidth: '100%'},
  track: {marginVertical: spacing.sm},
  dot: {width: 12, height: 12, borderRadius: radii.pill},
  line: {flex: 1, height: 2, opacity: 0.5},
  stopName: {marginRight: spacing.sm},
});
