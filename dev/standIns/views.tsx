import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../src/context/ThemeContext';
import type {
  DateTimeInputProps,
  EmojiKeyboardProps,
  GradientProps,
  WebViewProps,
} from '../../src/services/device/views';

export function Gradient({
  colors,
  locations,
  style,
  children,
}: GradientProps): ReactNode {
  const stops = locations.map(
    (location, index) => `${colors[index]} ${location * 100}%`,
  );
  return (
    <View style={style}>
      <div
        style={{
          position: 'absolute',
          inset: 0,
          background: `linear-gradient(45deg, ${stops.join()})`,
        }}
      />
      {children}
    </View>
  );
}

export function DateTimeInput({
  mode,
  label,
  value,
  minimumDate,
  onChange,
}: DateTimeInputProps): ReactNode {
  const {colors, scheme} = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      min={minimumDate}
      onChange={event =>
        event.target.validity.valid &&
        event.target.value &&
        onChange(event.target.value)
      }
      style={{
        height: 42,
        padding: '0 10px',
        border: `1px solid ${colors.border}`,
        borderRadius: 12,
        background: colors.input,
        color: colors.text,
        colorScheme: scheme,
        font: '600 15px Roboto, system-ui',
      }}
    />
  );
}

/** Many sites refuse to be framed; a phone's web view has no such limit. */
export function WebView({url, onProgress}: WebViewProps): ReactNode {
  return (
    <iframe
      title={url}
      src={url}
      sandbox="allow-scripts allow-forms"
      onLoad={() => onProgress(1)}
      style={{flex: 1, border: 0, background: 'white'}}
    />
  );
}

const FACE_EMOJI = Array.from({length: 56}, (_, index) =>
  String.fromCodePoint(0x1f600 + index),
);

export function EmojiKeyboard({onSelect}: EmojiKeyboardProps): ReactNode {
  return (
    <div
      style={{display: 'grid', flex: 1, gridTemplateColumns: 'repeat(8, 1fr)'}}>
      {FACE_EMOJI.map(emoji => (
        <button
          key={emoji}
          onClick={() => onSelect(emoji)}
          style={{padding: 0, border: 0, background: 'none', fontSize: 28}}>
          {emoji}
        </button>
      ))}
    </div>
  );
}
