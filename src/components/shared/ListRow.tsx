import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import type {Tone} from '../../theme/colors';
import {sizes, spacing} from '../../theme/tokens';
import {Icon, IconTile} from './Icon';
import type {IconName} from './icons';
import {Column, Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Muted text before the trailing element. */
  value?: string;
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row one choice of several. */
  isSelected?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  isSelected,
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const isChoice = isSelected !== undefined;
  const hasChevron =
    onPress !== undefined && trailing === undefined && !isChoice;
  const content = (
    <Row gap="md" justify="flex-end" wrap={hasLargeText} style={styles.row}>
      {icon ? (
        <IconTile name={icon} tone={tone} size={subtitle ? 40 : 34} />
      ) : (
        leading
      )}
      <Column
        grow
        style={[
          subtitle ? styles.twoLines : null,
          hasLargeText && styles.largeText,
        ]}>
        <Text variant="strong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="footnote" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text
          color="muted"
          numberOfLines={1}
          style={!hasLargeText && styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {isSelected && <Icon name="check" color="accentText" />}
      {hasChevron && <Icon name="chevronRight" size={13} color="muted" />}
    </Row>
  );
  if (onPress === undefined) {
    return content;
  }
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  twoLines: {marginVertical: spacing.xs},
  largeText: {minWidth: '55%'},
  value: {maxWidth: '40%'},
});
