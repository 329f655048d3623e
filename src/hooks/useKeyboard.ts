import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';

/** The keyboard's distance from the top of the screen, or null while it is hidden. */
export function useKeyboardTop(): number | null {
  const [top, setTop] = useState<number | null>(null);
  useEffect(() => {
    // Only iOS reports the keyboard before it moves.
    const isIos = Platform.OS === 'ios';
    const subscriptions = [
      Keyboard.addListener(
        isIos ? 'keyboardWillShow' : 'keyboardDidShow',
        event => setTop(event.endCoordinates.screenY),
      ),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () =>
        setTop(null),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return top;
}

export function useIsKeyboardVisible(): boolean {
  return useKeyboardTop() !== null;
}
