import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles} from '../../context/ThemeContext';
import {PALETTES} from '../../theme/palettes';
import {radii, spacing} from '../../theme/tokens';
import {AvatarStack, Column, Pill, Poster, Row, Text} from '../shared';

const ILLUSTRATED_PERSONS = ['T', 'P', 'J'].map((displayName, index) => ({
  userId: String(index + 1),
  displayName,
  photoUrl: null,
}));

export function SignInArtwork(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Row aria-hidden justify="center" style={styles.artwork}>
      <View style={styles.leftPoster}>
        <Poster
          scene="concert"
          palette={PALETTES.amber}
          width={128}
          height={176}
          radius="lg"
        />
      </View>
      <View style={styles.centreCard}>
        <Poster scene="other" palette={PALETTES.violet} height={164} />
        <Column padding="md" gap="sm">
          <Text variant="strong" color="onPoster" maxFontSizeMultiplier={1}>
            {t('signIn.artworkTitle')}
          </Text>
          <Row justify="space-between">
            <AvatarStack
              persons={ILLUSTRATED_PERSONS}
              size={24}
              ringColor={PALETTES.violet.top}
            />
            <Pill tone="solid" icon="check" label={t('rsvp.going')} />
          </Row>
        </Column>
      </View>
      <View style={styles.rightPoster}>
        <Poster
          scene="show"
          palette={PALETTES.cobalt}
          width={128}
          height={176}
          radius="lg"
        />
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  artwork: {
    flexGrow: 1,
    overflow: 'hidden',
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
  centreCard: {
    zIndex: 1,
    width: 176,
    overflow: 'hidden',
    borderRadius: radii.lg + spacing.xs,
    borderWidth: spacing.xs,
    borderColor: colors.background,
    backgroundColor: PALETTES.violet.top,
  },
  leftPoster: {marginRight: -52, transform: [{rotate: '-9deg'}]},
  rightPoster: {marginLeft: -52, transform: [{rotate: '9deg'}]},
}));
