import {LIMITS} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {v4 as generateUuid} from 'uuid';
import {useSession} from '../../context/SessionContext';
import {useStore} from '../../context/useStore';
import {useIsKeyboardVisible} from '../../hooks/useKeyboard';
import {validateLength} from '../../i18n/validation';
import type {Night} from '../../services/api/generated';
import {radii, sizes, spacing} from '../../theme/tokens';
import {useWhereabouts} from '../Members/useWhereabouts';
import {
  Button,
  Column,
  FieldError,
  Footer,
  IconButton,
  Row,
  ScrollRow,
  TextField,
  usePickPhoto,
  useQueuePhoto,
} from '../shared';

export function Composer({night}: {night: Night}): ReactNode {
  const nightId = night.id;
  const {t} = useTranslation();
  const {outbox, settings} = useSession();
  const {drafts} = useStore(settings);
  const {lateAction, homeAction} = useWhereabouts(night);
  const isKeyboardVisible = useIsKeyboardVisible();
  const pickPhoto = usePickPhoto();
  const queuePhoto = useQueuePhoto();
  const text = drafts[nightId] ?? '';
  const lengthError = validateLength(t, text, LIMITS.messageLength);

  function saveDraft(draft: string): void {
    settings.update({drafts: {...drafts, [nightId]: draft || undefined}});
  }

  function sendMessage(): void {
    // The draft is read again, because a double tap can come before the next render.
    const body = settings.getValue().drafts[nightId]?.trim();
    if (body) {
      outbox.enqueue('sendMessage', {nightId, messageId: generateUuid(), body});
      saveDraft('');
    }
  }

  function addPhoto(): void {
    pickPhoto({
      title: t('chat.addPhoto'),
      message: t('chat.photoMessage'),
      onPick: async photo =>
        outbox.enqueue('sendPhoto', {
          nightId,
          messageId: generateUuid(),
          photo: await queuePhoto(photo),
        }),
    });
  }

  return (
    <Footer>
      {!isKeyboardVisible && (lateAction || homeAction) && (
        <Column style={styles.quickActions}>
          <ScrollRow>
            {lateAction && (
              <Button size="small" variant="outline" {...lateAction} />
            )}
            {homeAction && (
              <Button size="small" variant="outline" {...homeAction} />
            )}
          </ScrollRow>
        </Column>
      )}
      <FieldError message={lengthError} />
      <Row gap="sm" align="flex-end">
        <IconButton
          icon="camera"
          label={t('chat.addPhoto')}
          onPress={addPhoto}
        />
        <Column grow>
          <TextField
            multiline
            label={t('chat.message')}
            placeholder={t('chat.message')}
            value={text}
            onChangeText={saveDraft}
            isInvalid={lengthError !== undefined}
            boxStyle={styles.box}
            style={styles.input}
          />
        </Column>
        <IconButton
          icon="arrowUp"
          tone="solid"
          label={t('chat.send')}
          isDisabled={text.trim() === '' || lengthError !== undefined}
          onPress={sendMessage}
        />
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  quickActions: {marginHorizontal: -spacing.lg, marginVertical: -spacing.xs},
  box: {minHeight: sizes.touchTarget, borderRadius: radii.xl},
  input: {maxHeight: 120, paddingTop: spacing.md, paddingBottom: spacing.md},
});
