import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import {useReducedMotion} from '../hooks/useReducedMotion';
import type {StackParamList} from './types';

export const Stack = createNativeStackNavigator<StackParamList>();

/** Forms slide up but are not native modals, which would cover the app's sheet and toast on iOS. */
export function useScreenOptions(
  animation: 'default' | 'slide_from_bottom' = 'default',
): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'fade' : animation,
  };
}
