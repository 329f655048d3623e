import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {createThemedStyles} from '../../context/ThemeContext';
import {PALETTES, type Palette} from '../../theme/palettes';
import {radii, spacing} from '../../theme/tokens';
import {Poster, type SceneName} from './artwork/Poster';
import {Button, TextButton, type Action} from './Button';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Column, Row} from './Layout';
import {Text} from './Text';

/** Below this window height the artwork shrinks, so that the action stays in view. */
const COMPACT_WINDOW_HEIGHT = 720;

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  icons: [IconName, IconName];
  scene?: SceneName;
  palette?: Palette;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  title,
  message,
  icons,
  scene = 'river',
  palette = PALETTES.violet,
  action,
  secondaryAction,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <Row justify="center" style={isCompact && styles.compactArtwork}>
        <View style={[styles.sideCard, styles.leftCard]}>
          <Icon name={icons[0]} size={28} color="muted" />
        </View>
        <View style={styles.centreCard}>
          <Poster
            scene={scene}
            palette={palette}
            width={128}
            height={156}
            radius="lg"
          />
        </View>
        <View style={[styles.sideCard, styles.rightCard]}>
          <Icon name={icons[1]} size={28} color="muted" />
        </View>
      </Row>
      <Column gap="sm" style={styles.column}>
        <Text role="heading" variant="title2" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      {action && (
        <Column gap="sm" style={styles.actions}>
          <Button {...action} />
          {secondaryAction && (
            <TextButton variant="strong" {...secondaryAction} />
          )}
        </Column>
      )}
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  compactArtwork: {marginVertical: -34, transform: [{scale: 0.66}]},
  column: {alignSelf: 'center', maxWidth: 300},
  actions: {alignSelf: 'center', minWidth: 240, maxWidth: '100%'},
  centreCard: {
    zIndex: 1,
    padding: spacing.xs,
    borderRadius: radii.lg + spacing.xs,
    backgroundColor: colors.background,
  },
  sideCard: {
    width: 88,
    height: 124,
    alignItems: 'center',
    justifyContent: 'center',
    opacity: 0.6,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.muted,
  },
  leftCard: {
    marginRight: -18,
    transform: [{rotate: '-10deg'}, {translateY: 12}],
  },
  rightCard: {
    marginLeft: -18,
    transform: [{rotate: '10deg'}, {translateY: 12}],
  },
}));
