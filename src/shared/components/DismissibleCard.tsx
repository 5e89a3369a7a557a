import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, spacing } from '../constants/theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DismissibleCardProps {
  icon?: IconName;
  title: string;
  message: string;
  /** Makes the icon and the text one button. */
  onPress?(): void;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'>;
  dismissLabel: string;
  onDismiss(): void;
  style?: StyleProp<ViewStyle>;
}

/** The text shares its row with the buttons. */
const MAX_FONT_SIZE_MULTIPLIER = 1.4;

/** A reminder or a suggestion between the rows of a list. */
export function DismissibleCard({
  icon,
  title,
  message,
  onPress,
  action,
  dismissLabel,
  onDismiss,
  style,
}: DismissibleCardProps) {
  const content = (
    <>
      {icon && <Icon name={icon} color="accent" />}
      <View style={styles.text}>
        <Text
          variant="control"
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
        >
          {title}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
        >
          {message}
        </Text>
      </View>
    </>
  );
  return (
    <Card style={[styles.card, style]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action && (
        <Button isCompact variant="text" {...action} style={styles.action} />
      )}
      <IconButton
        isPlain
        icon="close"
        color="textMuted"
        accessibilityLabel={dismissLabel}
        onPress={onDismiss}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: sizes.screenMargin,
    marginBottom: spacing.sm,
    padding: 0,
    paddingRight: spacing.xs,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  action: { paddingHorizontal: spacing.sm },
});
