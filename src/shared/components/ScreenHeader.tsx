import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../constants/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  /** Usually an `IconButton`. */
  action?: ReactNode;
  /** Replaces the title and fills the width. */
  content?: ReactNode;
  /** Positions the header over the screen's content, such as a map. */
  isFloating?: boolean;
  /** Defaults to going back in the stack. */
  onBack?(): void;
}

/** Excludes the top safe area inset. */
export const SCREEN_HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

export function ScreenHeader({
  title,
  action,
  content,
  isFloating = false,
  onBack,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.header,
        isFloating && styles.floating,
        { marginTop: insets.top },
      ]}
    >
      <IconButton
        icon="chevron-left"
        accessibilityLabel={t('back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.content}>
        {content}
        {title ? (
          <Text
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {action ?? (title ? <View style={styles.actionSpacer} /> : null)}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: SCREEN_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    pointerEvents: 'box-none',
  },
  floating: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  content: { flex: 1, pointerEvents: 'box-none' },
  actionSpacer: { width: sizes.touchTarget },
});
