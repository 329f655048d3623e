import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {createThemedStyles} from '../../context/ThemeContext';
import {radii, sizes, spacing} from '../../theme/tokens';
import {Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  emoji?: string;
  leading?: ReactNode;
}

export function Chip({
  label,
  isSelected,
  onPress,
  emoji,
  leading,
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={styles.surface}>
      <Row
        justify="center"
        style={[styles.chip, isSelected && styles.selected]}
        gap="sm">
        {emoji ? <Text variant="label">{emoji}</Text> : leading}
        <Text
          variant="label"
          color={isSelected ? 'accentText' : 'text'}
          numberOfLines={1}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** A row that scrolls sideways from edge to edge, with the screen's gutter at both ends. */
export function ScrollRow({children}: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollRow}
      contentContainerStyle={styles.scrollContent}>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  surface: {borderRadius: radii.pill, backgroundColor: colors.surface},
  chip: {
    minHeight: sizes.chip,
    minWidth: 48,
    maxWidth: 240,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: {
    borderColor: colors.accentText,
    backgroundColor: colors.accentTint,
  },
  scrollRow: {flexGrow: 0, flexShrink: 0},
  scrollContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
}));
