import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../constants/theme';
import { SheetStateContext } from '../hooks/useAutoFocus';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useIsRecording } from '../hooks/useIsRecording';
import { useSpringValue } from '../hooks/useSpringValue';
import { ignoreSecondTap } from '../utils/doubleTap';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
  children: ReactNode;
}

type SheetPanelProps = Omit<BottomSheetProps, 'isVisible'>;

const ENTRY_OFFSET = 240;

function SheetPanel({ title, onClose, children }: SheetPanelProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const translateY = useSpringValue(0, ENTRY_OFFSET);

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        { marginTop: insets.top + spacing.lg, transform: [{ translateY }] },
      ]}
    >
      <View style={styles.header}>
        <Text
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton
          isPlain
          icon="close"
          color="textSecondary"
          accessibilityLabel={t('close')}
          onPress={onClose}
        />
      </View>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

function SheetModal(panelProps: SheetPanelProps) {
  const [isShown, setIsShown] = useState(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => setIsShown(true)}
      onRequestClose={panelProps.onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={ignoreSecondTap(panelProps.onClose)}
          style={styles.backdrop}
        />
        <SheetStateContext value={isShown ? 'shown' : 'opening'}>
          <SheetPanel {...panelProps} />
        </SheetStateContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/**
 * A modal would cover the recording banner, or a screen that a link opens, so the sheet unmounts
 * `children` while either is shown. Keep form state in the parent.
 */
export function BottomSheet({ isVisible, ...panelProps }: BottomSheetProps) {
  const isRecording = useIsRecording();
  const isFocused = useIsFocused();
  if (!isVisible || isRecording || !isFocused) {
    return null;
  }
  return <SheetModal {...panelProps} />;
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  backdrop: {
    ...StyleSheet.absoluteFill,
    backgroundColor: applyOpacity(colors.background, 0.72),
  },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: sizes.screenMargin,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: sizes.screenMargin,
  },
});
