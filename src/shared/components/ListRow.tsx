import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Shown before the title, such as an avatar. */
  leading?: ReactNode;
  /** Defaults to a chevron if `onPress` is set. Null shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

/** A row of a card, a sheet or a list. It has no horizontal padding. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      {icon && (
        <Icon name={icon} color={isDestructive ? 'error' : 'textSecondary'} />
      )}
      <View style={styles.text}>
        <Text
          variant="row"
          maxFontSizeMultiplier={1.7}
          color={isDestructive ? 'error' : 'textPrimary'}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" color="textMuted" />
      ) : (
        trailing
      )}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
