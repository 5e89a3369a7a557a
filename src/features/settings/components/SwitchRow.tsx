import { ActivityIndicator, Animated, StyleSheet, View } from 'react-native';
import { ListRow, type ListRowProps } from '../../../shared/components/ListRow';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii } from '../../../shared/constants/theme';
import { useSpringValue } from '../../../shared/hooks/useSpringValue';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'icon' | 'title' | 'subtitle'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isPending?: boolean;
  isDisabled?: boolean;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 4;

/**
 * A row that is a switch as a whole. The platform's switch moves on touch, which would show a
 * privacy setting as on before it is saved; this one moves only when `isOn` changes.
 */
export function SwitchRow({
  isOn,
  onChange,
  isPending = false,
  isDisabled = false,
  ...rowProps
}: SwitchRowProps) {
  const translateX = useSpringValue(isOn ? THUMB_TRAVEL : 0);

  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      aria-busy={isPending}
      accessibilityHint={rowProps.subtitle}
      disabled={isDisabled || isPending}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View
            style={[
              styles.track,
              isOn && styles.activeTrack,
              isDisabled && styles.disabledTrack,
            ]}
          >
            <Animated.View
              style={[
                styles.thumb,
                isOn && styles.activeThumb,
                { transform: [{ translateX }] },
              ]}
            >
              {isPending && (
                <ActivityIndicator
                  color={isOn ? colors.accent : colors.background}
                />
              )}
            </Animated.View>
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  activeTrack: { backgroundColor: colors.accent },
  disabledTrack: { opacity: 0.4 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.textSecondary,
  },
  activeThumb: { backgroundColor: colors.textOnAccent },
});
