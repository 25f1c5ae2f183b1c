import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MIN_TARGET_SIZE, useHasRoomForFooter, usePalette } from '@/lib/theme';

import { IconButton } from './button';
import { Row } from './layout';
import { Text } from './text';

/** Returns to the previous screen, or to Home where a link opened this screen first. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenHeaderProps {
  title?: string;
  /** `close` marks a task that the user can abandon. */
  backIcon?: 'chevron-back' | 'close';
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  backIcon = 'chevron-back',
  onBack = navigateBack,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={6} style={styles.header}>
      <IconButton
        icon={backIcon}
        label={t(backIcon === 'close' ? 'close' : 'back')}
        onPress={onBack}
      />
      <View style={styles.fill}>
        {title && (
          <Text
            role="heading"
            variant="header"
            isCentered
            numberOfLines={3}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.headerEnd}>{trailing}</View>
    </Row>
  );
}

/** The scrolling content of a screen or tab. */
export function ScrollContent({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      style={styles.fill}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

/** The padding of `ScrollContent`, for a FlashList's `contentContainerStyle`. */
export const LIST_CONTENT_STYLE = {
  paddingHorizontal: GUTTER,
  paddingTop: 8,
  paddingBottom: 24,
} as const;

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator, unless large text needs its height. */
  footer?: ReactNode;
  /** Pass `false` where `children` scroll by themselves. */
  isScrollable?: boolean;
}

/** The frame of a stack screen. A tab has the home frame, and renders only its content. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isFooterFixed = useHasRoomForFooter() || !isScrollable;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: palette.page }]}
    >
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        {header}
        {isScrollable ? (
          <ScrollContent>
            {children}
            {footer && !isFooterFixed && <View style={styles.scrollingFooter}>{footer}</View>}
          </ScrollContent>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && isFooterFixed && (
          <View style={[styles.footer, { borderColor: palette.hairline }]}>{footer}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  headerEnd: { minWidth: MIN_TARGET_SIZE, alignItems: 'flex-end' },
  content: { ...LIST_CONTENT_STYLE, gap: 16, flexGrow: 1 },
  scrollingFooter: { marginTop: 'auto', gap: 8 },
  footer: { paddingHorizontal: GUTTER, paddingVertical: 12, gap: 8, borderTopWidth: 1 },
});
