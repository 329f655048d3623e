import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {usePhotoUri} from '../../hooks/usePhotoUri';
import type {CityEvent} from '../../services/api/generated';
import {getPalette} from '../../theme/palettes';
import {radii} from '../../theme/tokens';
import {Poster, type PosterFrame} from './artwork/Poster';

/** The event's image covers its generated poster once it has loaded. */
export function EventPoster({
  event,
  ...frame
}: PosterFrame & {event: CityEvent}): ReactNode {
  const uri = usePhotoUri(event.imageUrl);
  // The tour scene shows London, so a tour elsewhere gets its own city's skyline.
  const scene =
    event.category === 'tour' && event.city !== 'london'
      ? event.city
      : event.category;
  return (
    <View>
      <Poster {...frame} scene={scene} palette={getPalette(event.id)} />
      {uri !== null && (
        <Image
          key={uri}
          source={{uri}}
          resizeMethod="resize"
          style={[
            StyleSheet.absoluteFill,
            {borderRadius: frame.radius && radii[frame.radius]},
          ]}
        />
      )}
    </View>
  );
}
