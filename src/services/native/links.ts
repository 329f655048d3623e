import {Linking} from 'react-native';
import type {Links} from '../device/system';

export const links: Links = {
  subscribe(listener) {
    Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', event =>
      listener(event.url),
    );
    return () => subscription.remove();
  },
  openUrl: url => Linking.openURL(url),
};
