import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../context/ThemeContext';
import {useRequiredContext} from '../../context/useRequiredContext';
import {UNDO_PERIOD_MS} from '../../services/sync/operations/types';
import {radii, sizes, spacing} from '../../theme/tokens';
import {TextButton, type Action} from './Button';
import {FadeIn} from './motion';
import {Text} from './Text';

type ShowToast = (message: string, action?: Action) => void;

const ToastContext = createContext<ShowToast | null>(null);

const MESSAGE_DURATION_MS = 3000;

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

/** The toast sits below the header, where neither the keyboard nor the main button is. */
export function ToastProvider({children}: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{message: string; action?: Action} | null>(
    null,
  );
  const showToast = useCallback<ShowToast>(
    (message, action) => setToast({message, action}),
    [],
  );

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? UNDO_PERIOD_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          style={[
            styles.position,
            {top: insets.top + sizes.control + spacing.sm},
            !toast.action && styles.passive,
          ]}>
          <FadeIn>
            <View role="status" style={styles.toast}>
              <Text variant="strong" color="background" grow>
                {toast.message}
              </Text>
              {toast.action && (
                <TextButton
                  {...toast.action}
                  variant="strong"
                  color="background"
                  onPress={runAction}
                />
              )}
            </View>
          </FadeIn>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  position: {position: 'absolute', left: spacing.lg, right: spacing.lg},
  passive: {pointerEvents: 'none'},
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.text,
  },
}));
