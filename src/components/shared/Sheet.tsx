import {
  createContext,
  Fragment,
  useMemo,
  useRef,
  useState,
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  Platform,
  ScrollView,
  useWindowDimensions,
} from 'react-native';
import BottomSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../context/ThemeContext';
import {useRequiredContext} from '../../context/useRequiredContext';
import {useKeyboardTop} from '../../hooks/useKeyboard';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {radii, spacing} from '../../theme/tokens';
import {IconButton} from './Button';
import {Column, Row} from './Layout';
import {Text} from './Text';

interface SheetControls {
  /** Opens the sheet, or replaces the content of the open one. */
  openSheet: (content: ReactNode) => void;
  /** Resolves once the sheet is gone, when a system dialog can be presented. */
  closeSheet: () => Promise<void>;
}

const SheetContext = createContext<SheetControls | null>(null);

const HANDLE_HEIGHT = 25;
const ANIMATION_MS = 200;

/** Only iOS removes a modal asynchronously and reports it with `onDismiss`; the timeout bounds that wait. */
const DISMISS_TIMEOUT_MS = Platform.OS === 'ios' ? 150 : 0;

export function useSheet(): SheetControls {
  return useRequiredContext(SheetContext, 'SheetProvider');
}

/** The app has one sheet, because iOS cannot present a modal while another is still closing. */
export function SheetProvider({children}: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const durationMs = useReducedMotion() ? 0 : ANIMATION_MS;
  const sheet = useRef<ComponentRef<typeof BottomSheet>>(null);
  const resolveClose = useRef<() => void>(undefined);
  const [content, setContent] = useState<{key: number; node: ReactNode}>({
    key: 0,
    node: null,
  });
  const [contentHeight, setContentHeight] = useState(0);
  const topMargin = insets.top + spacing.xl;
  const maxHeight = Math.min(
    contentHeight + HANDLE_HEIGHT,
    (useKeyboardTop() ?? window.height) - topMargin,
  );

  const controls = useMemo<SheetControls>(
    () => ({
      openSheet(node) {
        Keyboard.dismiss();
        setContent(({key}) => ({key: key + 1, node}));
        sheet.current?.open();
      },
      // Only the latest call resolves, so a double tap runs its follow-up once.
      closeSheet: () =>
        new Promise(resolve => {
          resolveClose.current = resolve;
          sheet.current?.close();
        }),
    }),
    [],
  );

  const handleDismiss = (): void => resolveClose.current?.();

  return (
    <SheetContext value={controls}>
      {children}
      <BottomSheet
        ref={sheet}
        draggable
        closeOnPressBack
        height={window.height}
        openDuration={durationMs}
        closeDuration={durationMs}
        onClose={() => setTimeout(handleDismiss, DISMISS_TIMEOUT_MS)}
        customModalProps={{
          onDismiss: handleDismiss,
          statusBarTranslucent: true,
          navigationBarTranslucent: true,
        }}
        customAvoidingViewProps={{behavior: 'padding'}}
        customStyles={{
          wrapper: [styles.backdrop, {paddingTop: topMargin}],
          container: [styles.container, {maxHeight}],
          draggableIcon: styles.handle,
        }}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          onAccessibilityEscape={controls.closeSheet}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          contentContainerStyle={{paddingBottom: insets.bottom + spacing.lg}}>
          <Fragment key={content.key}>{content.node}</Fragment>
        </ScrollView>
      </BottomSheet>
    </SheetContext>
  );
}

export function SheetContent({
  title,
  message,
  leading,
  children,
}: PropsWithChildren<{
  title: string;
  message?: string;
  leading?: ReactNode;
}>): ReactNode {
  const {t} = useTranslation();
  const {closeSheet} = useSheet();
  return (
    <Column hasGutter gap="md">
      <Column>
        <Row gap="md">
          {leading}
          <Text role="heading" variant="title2" grow>
            {title}
          </Text>
          <IconButton
            icon="xmark"
            label={t('common.close')}
            onPress={closeSheet}
          />
        </Row>
        {message ? <Text color="muted">{message}</Text> : null}
      </Column>
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: {backgroundColor: colors.scrim},
  container: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  handle: {backgroundColor: colors.border},
}));
