import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LanguageCode } from '@/lib/i18n';
import { GUTTER, RADII, useHasRoomForFooter, usePalette } from '@/lib/theme';

import { IconButton } from './button';
import { Column, Row } from './layout';
import { Portal, PORTAL_EXIT_DURATION_MS } from './portal';
import { Overline, Text } from './text';
import { useBackButton } from './use-back-button';

const SPRING_CONFIG = { damping: 26, stiffness: 280, mass: 1, overshootClamping: true };
const SLIDE_DISTANCE = 320;
const FOCUS_DELAY_MS = 300;
const PANEL_EXITING = SlideOutDown.duration(PORTAL_EXIT_DURATION_MS);

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  overline?: string;
  overlineLanguage?: LanguageCode;
  titleLanguage?: LanguageCode;
  footer?: ReactNode;
}

function SheetPanel({
  title,
  onClose,
  overline,
  overlineLanguage,
  titleLanguage,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isFooterFixed = useHasRoomForFooter();
  const titleRef = useRef<View>(null);
  const progress = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  useBackButton(onClose);
  useEffect(() => progress.set(withSpring(1, SPRING_CONFIG)), [progress]);
  useEffect(() => {
    // A screen reader ignores the focus event of a view that is still outside the window.
    const timer = setTimeout(() => {
      if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [title]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.overlay}
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
    >
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }, backdropStyle]}
      >
        <Pressable tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View
        exiting={PANEL_EXITING}
        style={[styles.panelFrame, { marginTop: insets.top + 32 }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.panel,
            {
              backgroundColor: palette.card,
              paddingBottom: insets.bottom,
            },
            panelStyle,
          ]}
        >
          <View style={[styles.handle, { backgroundColor: palette.hairline }]} />
          <Row style={styles.header}>
            <View ref={titleRef} accessible role="heading" style={styles.title}>
              {overline && (
                <Overline
                  language={overlineLanguage}
                  style={styles.overline}
                  maxFontSizeMultiplier={1.4}
                >
                  {overline}
                </Overline>
              )}
              <Text variant="headline" language={titleLanguage}>
                {title}
              </Text>
            </View>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </Row>
          <ScrollView
            style={styles.scroller}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            {children}
            {footer && !isFooterFixed && <Column gap={8}>{footer}</Column>}
          </ScrollView>
          {footer && isFooterFixed && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet, open for as long as it is mounted. Its content has no navigation context. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', overflow: 'hidden' },
  panelFrame: { flexShrink: 1 },
  title: { flex: 1, gap: 2 },
  overline: { alignSelf: 'flex-start', maxWidth: '100%' },
  panel: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: { width: 44, height: 4, borderRadius: 2, alignSelf: 'center', marginTop: 10 },
  header: { paddingHorizontal: GUTTER, paddingVertical: 10 },
  scroller: { flexGrow: 0 },
  content: { paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 16, gap: 16 },
  footer: { paddingHorizontal: GUTTER, paddingBottom: 16, paddingTop: 8, gap: 8 },
});
