import type {Rsvp} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {createThemedStyles, useTheme} from '../../context/ThemeContext';
import {TONES} from '../../theme/colors';
import {radii, sizes, spacing} from '../../theme/tokens';
import {Icon, Row, Text, Touchable} from '../shared';
import {RSVP_OPTIONS} from './rsvpOptions';

interface RsvpButtonsProps {
  value: Rsvp | undefined;
  isPending: boolean;
  onChange: (rsvp: Rsvp) => void;
}

export function RsvpButtons({
  value,
  isPending,
  onChange,
}: RsvpButtonsProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <Row role="radiogroup" gap="sm" wrap>
      {RSVP_OPTIONS.map(({rsvp, icon, tone}) => {
        const isSelected = rsvp === value;
        const {foreground, background} = TONES[tone];
        const color = isSelected ? foreground : 'muted';
        return (
          <Touchable
            key={rsvp}
            role="radio"
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(rsvp)}
            style={[
              styles.button,
              isSelected && {
                borderColor: colors[foreground],
                backgroundColor: colors[background],
              },
            ]}>
            <Icon
              name={isSelected && isPending ? 'clock' : icon}
              size={15}
              color={color}
            />
            <Text variant="strong" color={color}>
              {t(`rsvp.${rsvp}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
