import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {Member} from '../../services/api/generated';
import {radii, spacing} from '../../theme/tokens';
import {AvatarStack, Column, SpringOnChange, Text, Touchable} from '../shared';
import {RSVP_OPTIONS} from './rsvpOptions';

export function RsvpBar({
  members,
  onPress,
}: {
  members: Member[];
  onPress: () => void;
}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const groups = RSVP_OPTIONS.map(option => ({
    ...option,
    label: t(`rsvp.${option.rsvp}`),
    persons: members.filter(member => member.rsvp === option.rsvp),
  }));

  return (
    <Touchable
      aria-label={groups
        .map(({label, persons}) => `${label} ${persons.length}`)
        .join(', ')}
      accessibilityHint={t('members.seeAll')}
      style={styles.groups}
      onPress={onPress}>
      {groups.map(({rsvp, label, persons, barColor}) => (
        <Column
          key={rsvp}
          gap="sm"
          align="flex-start"
          style={{flexGrow: persons.length + 0.3}}>
          <View
            style={[
              styles.bar,
              {
                backgroundColor:
                  colors[persons.length > 0 ? barColor : 'border'],
              },
            ]}
          />
          <Text variant="label">
            {label}{' '}
            <Text variant="label" color="muted">
              {persons.length}
            </Text>
          </Text>
          <SpringOnChange value={persons.length}>
            {persons.length > 0 && (
              <AvatarStack
                persons={persons}
                maxCount={rsvp === 'going' ? 5 : 2}
              />
            )}
          </SpringOnChange>
        </Column>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  groups: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  bar: {alignSelf: 'stretch', height: 4, borderRadius: radii.pill},
});
