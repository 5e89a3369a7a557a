import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes } from '../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  accessibilityLabel: string;
  /** Gives a longer label a wider segment. */
  isProportional?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
  isProportional = false,
  style,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="tablist"
      aria-label={accessibilityLabel}
      style={[styles.track, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, !isProportional && styles.equalWidth]}
          >
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <Text
                variant="control"
                color={isSelected ? 'textOnAccent' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
  touchTarget: {
    flexGrow: 1,
    flexShrink: 1,
    height: sizes.touchTarget,
    padding: 3,
  },
  equalWidth: { flexBasis: 0 },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.full,
  },
  selectedSegment: { backgroundColor: colors.accent },
});
