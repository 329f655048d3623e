import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {usePermission} from '../../hooks/usePermission';
import type {PhotoSource, PickedPhoto} from '../../services/device/photos';
import type {QueuedPhoto} from '../../services/sync/operations/types';
import {Banner} from './Banner';
import {ListCard} from './Card';
import {SheetAction} from './ChoiceSheets';
import {SheetContent, useSheet} from './Sheet';
import {useToast} from './Toast';

interface PhotoRequest {
  title: string;
  /** Explains the use of the camera before the system asks for it. */
  message: string;
  onPick: (photo: PickedPhoto) => unknown;
  extraAction?: ReactNode;
}

/** Returns the function that lets the user take or choose a photo. */
export function usePickPhoto(): (request: PhotoRequest) => void {
  const {openSheet} = useSheet();
  return request => openSheet(<PhotoSourceSheet {...request} />);
}

/** Returns the function that copies a picked photo to where the outbox can rely on it. */
export function useQueuePhoto(): (photo: PickedPhoto) => Promise<QueuedPhoto> {
  const {photoStore} = useServices();
  return async ({uri, aspectRatio}) => ({
    fileName: await photoStore.save(uri),
    aspectRatio,
  });
}

function PhotoSourceSheet({
  title,
  message,
  onPick,
  extraAction,
}: PhotoRequest): ReactNode {
  const {t} = useTranslation();
  const {photoPicker} = useServices();
  const camera = usePermission('camera');
  const showToast = useToast();

  async function pickPhoto(source: PhotoSource): Promise<void> {
    if (source === 'camera' && !(await camera.request())) {
      showToast(t('photos.cameraOff'));
      return;
    }
    try {
      const photo = await photoPicker.pickPhoto(source);
      if (photo !== null) {
        await onPick(photo);
      }
    } catch {
      showToast(t('photos.pickFailed'));
    }
  }

  return (
    <SheetContent title={title} message={message}>
      {camera.state === 'refused' && (
        <Banner
          icon="camera"
          title={t('photos.cameraOff')}
          action={{
            label: t('common.openSettings'),
            onPress: camera.openSettings,
          }}
        />
      )}
      <ListCard>
        {camera.state !== 'refused' && camera.state !== 'unavailable' && (
          <SheetAction
            icon="camera"
            tone="accent"
            title={t('photos.take')}
            onPress={() => pickPhoto('camera')}
          />
        )}
        <SheetAction
          icon="image"
          tone="accent"
          title={t('photos.choose')}
          onPress={() => pickPhoto('library')}
        />
        {extraAction}
      </ListCard>
    </SheetContent>
  );
}
