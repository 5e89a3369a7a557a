import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../constants/theme';
import { Button, type ButtonProps } from './Button';
import { HexIllustration } from './HexIllustration';
import type { IconName } from './Icon';
import { Text } from './Text';

export interface MessageStateProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** For a state that shares the screen with other content. */
  isCompact?: boolean;
}

/** An empty, error or unavailable state, centred in the remaining space. */
export function MessageState({
  icon,
  color,
  title,
  message,
  action,
  isCompact = false,
}: MessageStateProps) {
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <HexIllustration
        icon={icon}
        color={color}
        height={isCompact ? 112 : undefined}
      />
      <Text
        role="heading"
        variant="heading"
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  compactContainer: { paddingVertical: spacing.lg },
  title: { maxWidth: 320, marginTop: spacing.sm },
  message: { maxWidth: 320 },
  action: {
    minWidth: 200,
    marginTop: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
});
