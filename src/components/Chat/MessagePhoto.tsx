import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useSession} from '../../context/SessionContext';
import {useStore} from '../../context/useStore';
import type {ChatMessage} from '../../services/api/messages';
import {Photo, ProgressBar} from '../shared';

const WIDTH_RATIO = 0.6;
const MIN_ASPECT_RATIO = 0.7;
const MAX_ASPECT_RATIO = 2;

export function MessagePhoto({message}: {message: ChatMessage}): ReactNode {
  const {photoFileName, photoUrl, photoAspectRatio, delivery} = message;
  const {photoStore} = useServices();
  const uploadProgress = useStore(useSession().uploadProgress);
  const width = useWindowDimensions().width * WIDTH_RATIO;
  const aspectRatio = Math.min(
    Math.max(photoAspectRatio ?? 1, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  const url =
    photoFileName === undefined ? photoUrl : photoStore.getUri(photoFileName);
  return (
    <>
      {url !== null && <Photo url={url} style={{width, aspectRatio}} />}
      {photoFileName !== undefined && delivery?.status === 'pending' && (
        <View style={styles.progress}>
          <ProgressBar progress={uploadProgress[photoFileName] ?? 0} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {position: 'absolute', left: 0, right: 0, bottom: 0},
});
