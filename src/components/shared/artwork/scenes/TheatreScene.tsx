import type {ReactNode} from 'react';
import {Circle, Ellipse, Path, Rect} from 'react-native-svg';
import type {SceneProps} from './SceneProps';

export function TheatreScene({palette}: SceneProps): ReactNode {
  return (
    <>
      <Rect width="400" height="400" fill={palette.shadow} />
      <Circle cx="200" cy="222" r="112" fill={palette.bottom} opacity={0.28} />
      <Circle cx="200" cy="222" r="78" fill={palette.accent} />
      <Rect y="320" width="400" height="80" fill={palette.top} />
      <Ellipse cx="200" cy="330" rx="104" ry="18" fill={palette.highlight} />
      <Circle cx="200" cy="204" r="15" fill={palette.shadow} />
      <Path
        d="M188 224H212Q232 210 224 178L230 176Q244 214 213 240L209 258Q240 266 248 286Q228 294 209 294L204 332H196L191 294Q172 294 152 286Q160 266 191 258L187 240Q156 214 170 176L176 178Q168 210 188 224Z"
        fill={palette.shadow}
      />
      <Path
        d="M0 0H196Q186 170 52 262Q84 330 84 400H0ZM400 0H204Q214 170 348 262Q316 330 316 400H400Z"
        fill={palette.bottom}
      />
      <Path
        d="M124 0H156Q146 164 36 262Q120 150 124 0ZM48 0H82Q80 160 16 262Q52 140 48 0ZM26 270Q56 330 54 400H28ZM276 0H244Q254 164 364 262Q280 150 276 0ZM352 0H318Q320 160 384 262Q348 140 352 0ZM374 270Q344 330 346 400H372Z"
        fill={palette.top}
        opacity={0.6}
      />
      <Path
        d="M0 0H400V30A40 32 0 0 1 320 30A40 32 0 0 1 240 30A40 32 0 0 1 160 30A40 32 0 0 1 80 30A40 32 0 0 1 0 30Z"
        fill={palette.top}
      />
      <Path
        d="M-4 270L52 263M404 270L348 263"
        stroke={palette.accent}
        strokeWidth="13"
        strokeLinecap="round"
      />
    </>
  );
}
