import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { MAX_PANEL_FONT_SCALE } from './PanelCaption';

interface PanelFieldProps {
  label: string;
  value: string;
}

/** A labelled value in a panel's footer. */
export function PanelField({ label, value }: PanelFieldProps) {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.field}>
      <Text
        variant="label"
        color="textMuted"
        maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
      >
        {label}
      </Text>
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1 } });
