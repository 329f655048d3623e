import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../theme/tokens';
import {TextButton, type Action} from './Button';
import {Column, Row} from './Layout';
import {Text} from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  detail?: string;
  action?: Action;
  /** Lets the content reach the screen's edges. */
  isFullWidth?: boolean;
}

export function Section({
  title,
  detail,
  action,
  isFullWidth,
  children,
}: SectionProps): ReactNode {
  return (
    <Column>
      <Row hasGutter gap="md" justify="space-between" style={styles.heading}>
        <Text role="heading" variant="overline" color="muted">
          {title}
        </Text>
        {detail ? (
          <Text variant="label" color="muted" align="right">
            {detail}
          </Text>
        ) : null}
        {action && <TextButton {...action} />}
      </Row>
      <Column hasGutter={!isFullWidth} gap="sm">
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
  },
});
