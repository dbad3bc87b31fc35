import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { margin, radius, shadow, size, space, themedStyles } from '@/theme';
import { FontScaleLimit } from './FontScaleLimit';
import { Row } from './Stack';
import { type ControlProps, Tappable } from './Tappable';
import { Text } from './Text';

const SHOWN_MS = { plain: 4000, withAction: 8000 };

interface Toast {
  message: string;
  action?: Pick<ControlProps, 'label' | 'onPress'>;
}

const useToast = create<{ toast?: Toast }>(() => ({}));

const hideToast = () => useToast.setState({ toast: undefined });

export function showToast(message: string, action?: Toast['action']) {
  useToast.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows toasts just under the header, clear of every screen's main button. */
export function ToastHost() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { toast } = useToast();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? SHOWN_MS.withAction : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <Animated.View
      key={message}
      entering={FadeInUp}
      pointerEvents={action ? 'box-none' : 'none'}
      style={[styles.place, { top: top + size.header + space.sm }]}
    >
      <FontScaleLimit area="pinned">
        <Row role="status" gap="lg" testID="toast" style={styles.toast}>
          <Text preset="label" colour="onInk" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Tappable
              label={action.label}
              testID="toast-action"
              style={styles.action}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            >
              <Text preset="strong" colour="onInk">
                {action.label}
              </Text>
            </Tappable>
          )}
        </Row>
      </FontScaleLimit>
    </Animated.View>
  );
}

const useStyles = themedStyles(colours => ({
  place: { position: 'absolute', left: margin.text, right: margin.text, alignItems: 'center' },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colours.ink,
    boxShadow: shadow.overlay,
  },
  message: { flexShrink: 1, paddingVertical: space.md },
  action: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
}));
