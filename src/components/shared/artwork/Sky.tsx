import {useId, type ReactNode} from 'react';
import {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

/** Fills the poster canvas with a vertical gradient that ends at `horizonY`. */
export function Sky({
  stops,
  horizonY = 320,
}: {
  stops: [offset: number, color: string][];
  horizonY?: number;
}): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1="0"
          y1="0"
          x2="0"
          y2={horizonY}>
          {stops.map(([offset, color]) => (
            <Stop key={offset} offset={offset} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="400" height="400" fill={`url(#${gradientId})`} />
    </>
  );
}
