import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useOwnPerson, useProfile} from '../../context/AccountContext';
import {useSession} from '../../context/SessionContext';
import {createThemedStyles} from '../../context/ThemeContext';
import {validateName} from '../../i18n/validation';
import {PALETTES} from '../../theme/palettes';
import {radii, spacing} from '../../theme/tokens';
import {
  Avatar,
  Button,
  Column,
  FormField,
  GradientCard,
  Icon,
  IconButton,
  Row,
  SheetAction,
  SheetContent,
  Text,
  Touchable,
  usePickPhoto,
  useQueuePhoto,
  useSheet,
} from '../shared';

export function ProfileCard(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {outbox} = useSession();
  const {openSheet} = useSheet();
  const {email} = useProfile();
  const person = useOwnPerson();
  const pickPhoto = usePickPhoto();
  const queuePhoto = useQueuePhoto();

  function changePhoto(): void {
    pickPhoto({
      title: t('profile.changePhoto'),
      message: t('profile.photoMessage'),
      onPick: async photo =>
        outbox.enqueue('setProfilePhoto', {photo: await queuePhoto(photo)}),
      extraAction: person.photoUrl !== null && (
        <SheetAction
          icon="trash"
          tone="danger"
          title={t('profile.removePhoto')}
          onPress={() => outbox.enqueue('setProfilePhoto', {photo: null})}
        />
      ),
    });
  }

  return (
    <GradientCard palette={PALETTES.ember} style={styles.card}>
      <Row gap="md">
        <Touchable aria-label={t('profile.changePhoto')} onPress={changePhoto}>
          <Avatar person={person} size={64} />
          <View style={styles.cameraBadge}>
            <Icon name="camera" size={12} color="onAvatar" />
          </View>
        </Touchable>
        <Column grow>
          <Text variant="title2" color="onPoster" numberOfLines={2}>
            {person.displayName}
          </Text>
          <Text variant="footnote" color="onPosterMuted" numberOfLines={1}>
            {email}
          </Text>
        </Column>
        <IconButton
          tone="scrim"
          icon="pen"
          label={t('profile.editName')}
          onPress={() => openSheet(<NameSheet />)}
        />
      </Row>
    </GradientCard>
  );
}

function NameSheet(): ReactNode {
  const {t} = useTranslation();
  const {outbox} = useSession();
  const {closeSheet} = useSheet();
  const {control, handleSubmit} = useForm({
    defaultValues: {name: useProfile().displayName},
  });
  const saveName = handleSubmit(({name}) =>
    closeSheet().then(() =>
      outbox.enqueue('updateProfile', {changes: {displayName: name.trim()}}),
    ),
  );
  return (
    <SheetContent title={t('profile.name')}>
      <FormField
        control={control}
        name="name"
        icon="user"
        label={t('profile.name')}
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => saveName()}
        validate={name => validateName(t, name)}
      />
      <Button label={t('common.save')} onPress={saveName} />
    </SheetContent>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {padding: spacing.lg, borderRadius: radii.xl},
  cameraBadge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onPoster,
  },
}));
