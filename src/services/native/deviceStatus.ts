import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {DeviceStatus} from '../device/system';

// The default reachability check calls a third-party host; the socket already tells whether our server answers.
NetInfo.configure({reachabilityShouldRun: () => false});

export const deviceStatus: DeviceStatus = {
  subscribeToNetwork: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  subscribeToForeground(listener) {
    listener(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
