import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  applyOpacity,
  colors,
  radii,
  spacing,
  type ColorName,
} from '../constants/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface NoticeProps {
  icon: IconName;
  color?: ColorName;
  title?: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'>;
  /** Further controls below the message. */
  children?: ReactNode;
  /** For a notice over a map, which cannot scroll. */
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

/** An inline banner. It is opaque, so it can also float over a map. */
export function Notice({
  icon,
  color = 'warning',
  title,
  message,
  action,
  children,
  maxFontSizeMultiplier,
  style,
}: NoticeProps) {
  return (
    <View
      role={color === 'error' ? 'alert' : undefined}
      style={[
        styles.notice,
        { borderColor: applyOpacity(colors[color], 0.35) },
        style,
      ]}
    >
      <Icon name={icon} size={20} color={color} />
      <View style={styles.content}>
        {title ? (
          <Text variant="control" maxFontSizeMultiplier={maxFontSizeMultiplier}>
            {title}
          </Text>
        ) : null}
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        >
          {message}
        </Text>
        {action && (
          <Button
            isCompact
            variant="secondary"
            {...action}
            style={styles.action}
          />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
