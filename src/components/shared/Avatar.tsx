import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {usePhotoUri} from '../../hooks/usePhotoUri';
import type {Person} from '../../services/api/generated';
import {getAvatarColor} from '../../theme/palettes';
import {radii} from '../../theme/tokens';
import {Row} from './Layout';
import {Text} from './Text';

const RING_WIDTH = 2;

interface AvatarProps {
  person: Person;
  size?: number;
  /** Greys out someone who is not selected. */
  isDimmed?: boolean;
}

export function Avatar({person, size = 32, isDimmed}: AvatarProps): ReactNode {
  const {colors} = useTheme();
  const uri = usePhotoUri(person.photoUrl);
  const [initial = '?'] = person.displayName.toUpperCase();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          backgroundColor: isDimmed
            ? colors.border
            : getAvatarColor(person.userId),
        },
      ]}>
      <Text
        variant="headline"
        color={isDimmed ? 'muted' : 'onAvatar'}
        maxFontSizeMultiplier={1}
        style={{fontSize: size * 0.44, lineHeight: size * 0.6}}>
        {initial}
      </Text>
      {uri !== null && (
        <Image
          key={uri}
          source={{uri}}
          style={[StyleSheet.absoluteFill, isDimmed && styles.dimmed]}
        />
      )}
    </View>
  );
}

interface AvatarStackProps {
  persons: Person[];
  size?: number;
  /** Circles to show, the "+N" circle included. */
  maxCount?: number;
  /** The colour behind the stack. */
  ringColor?: string;
}

export function AvatarStack({
  persons,
  size = 28,
  maxCount = 5,
  ringColor,
}: AvatarStackProps): ReactNode {
  const {colors} = useTheme();
  const visiblePersons =
    persons.length > maxCount ? persons.slice(0, maxCount - 1) : persons;
  const hiddenCount = persons.length - visiblePersons.length;
  const overlap = size * 0.32;
  const ringStyle = [
    styles.ring,
    {backgroundColor: ringColor ?? colors.surface, marginRight: -overlap},
  ];
  return (
    <Row
      accessible
      role="img"
      aria-label={persons.map(person => person.displayName).join(', ')}
      style={{marginRight: overlap - RING_WIDTH, marginLeft: -RING_WIDTH}}>
      {visiblePersons.map(person => (
        <View key={person.userId} style={ringStyle}>
          <Avatar person={person} size={size} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={ringStyle}>
          <View
            style={[
              styles.circle,
              {width: size, height: size, backgroundColor: colors.border},
            ]}>
            <Text variant="micro" maxFontSizeMultiplier={1}>
              +{hiddenCount}
            </Text>
          </View>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  dimmed: {opacity: 0.4},
  ring: {padding: RING_WIDTH, borderRadius: radii.pill},
});
