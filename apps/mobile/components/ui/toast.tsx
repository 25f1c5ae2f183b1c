import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { GUTTER, RADII, usePalette } from '@/lib/theme';

import type { Action } from './banner';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

const SHORT_DURATION_MS = 3_500;
const LONG_DURATION_MS = 8_000;
/** Below a header's buttons and a full-height sheet's Close, so that no tap on them hits Undo. */
const TOP_OFFSET = 108;

interface Toast {
  text: string;
  isError?: boolean;
  action?: Action;
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Shows the current toast at the top, where neither the keyboard nor a sheet covers it. */
export function ToastHost(): ReactElement | null {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      hideToast,
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { text, isError, action } = toast;
  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOut}
      style={[styles.host, { top: insets.top + TOP_OFFSET }]}
    >
      <Row role="status" gap={10} style={[styles.toast, { backgroundColor: palette.text }]}>
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} tint={palette.page} />
        <Text style={[styles.text, { color: palette.page }]}>{text}</Text>
        {action && (
          <Touchable
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text weight={800} style={{ color: palette.page, textDecorationLine: 'underline' }}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'box-none' },
  toast: {
    borderRadius: RADII.control,
    paddingHorizontal: 16,
    minHeight: 52,
    pointerEvents: 'box-none',
  },
  text: { flex: 1, paddingVertical: 12, pointerEvents: 'none' },
});
