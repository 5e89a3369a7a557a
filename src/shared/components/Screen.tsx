import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type RefreshControlProps,
} from 'react-native';
import { colors, sizes, spacing } from '../constants/theme';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends Pick<
  ScreenHeaderProps,
  'title' | 'action' | 'onBack'
> {
  /** Set to false if `children` scroll by themselves. They then receive no padding. */
  isScrollable?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
  /** Stays at the bottom, above the keyboard. It scrolls if that leaves too little room. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A header above content that avoids the keyboard and the safe areas. */
export function Screen({
  isScrollable = true,
  refreshControl,
  footer,
  children,
  ...headerProps
}: ScreenProps) {
  const paddingBottom = useBottomPadding();

  return (
    // Android draws edge to edge and does not resize the window, so both platforms use padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.screen}
          contentContainerStyle={[
            styles.scrollContent,
            !footer && { paddingBottom },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? (
        <ScrollView
          alwaysBounceVertical={false}
          scrollsToTop={false}
          keyboardShouldPersistTaps="handled"
          style={styles.footer}
          contentContainerStyle={[styles.footerContent, { paddingBottom }]}
        >
          {footer}
        </ScrollView>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.sm,
  },
  footer: { flexGrow: 0 },
  footerContent: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.sm,
  },
});
