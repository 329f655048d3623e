import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader speak `text` when it changes, because iOS has no live regions. */
export function useAnnouncement(
  text: string,
  initialText: string = text,
): void {
  const previousText = useRef(initialText);
  useEffect(() => {
    if (text !== '' && text !== previousText.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    previousText.current = text;
  }, [text]);
}
