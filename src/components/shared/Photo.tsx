import {useEffect, useState, type ReactNode} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type ImageResizeMode,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {createThemedStyles} from '../../context/ThemeContext';
import {useIsOffline} from '../../hooks/useIsOffline';
import {usePhotoUri} from '../../hooks/usePhotoUri';
import {Icon} from './Icon';

interface PhotoProps {
  /** A server path or the URI of a local file. */
  url: string;
  style: StyleProp<ViewStyle>;
  resizeMode?: ImageResizeMode;
}

/** A photo that fails to load shows a placeholder, and loads again when the connection changes. */
export function Photo({
  url,
  style,
  resizeMode = 'cover',
}: PhotoProps): ReactNode {
  const styles = useStyles();
  const uri = usePhotoUri(url) ?? url;
  const isOffline = useIsOffline();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => setHasFailed(false), [uri, isOffline]);
  return (
    <View style={[styles.frame, style]}>
      {hasFailed ? (
        <Icon name="image" size={28} color="muted" />
      ) : (
        <Image
          // On iOS, a reused image view shows its previous bitmap until the next one loads.
          key={uri}
          source={{uri}}
          resizeMode={resizeMode}
          resizeMethod="resize"
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.input,
  },
}));
