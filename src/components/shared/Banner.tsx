import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {TONES, type Tone} from '../../theme/colors';
import {radii, spacing} from '../../theme/tokens';
import {TextButton, type Action} from './Button';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Column, Row} from './Layout';
import {Text} from './Text';

interface BannerProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  children,
}: BannerProps): ReactNode {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <View
      role="alert"
      style={[styles.banner, {backgroundColor: colors.background}]}>
      <Column
        gap="md"
        padding="md"
        style={{backgroundColor: colors[background]}}>
        <Row gap="md">
          <Icon name={icon} size={20} color={foreground} />
          <Column grow>
            <Text variant="strong" color={foreground}>
              {title}
            </Text>
            {message ? <Text variant="footnote">{message}</Text> : null}
            {action && (
              <Row style={styles.action}>
                <TextButton
                  color={foreground}
                  icon="chevronRight"
                  {...action}
                />
              </Row>
            )}
          </Column>
        </Row>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {overflow: 'hidden', borderRadius: radii.md},
  action: {marginTop: -spacing.xs, marginBottom: -spacing.md},
});
