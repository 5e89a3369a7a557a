import { StyleSheet } from 'react-native';
import { Text } from '../../../shared/components/Text';

interface PanelCaptionProps {
  children: string;
}

/** A panel does not scroll, so larger text would make it cover the map. */
export const MAX_PANEL_FONT_SCALE = 1.4;

export function PanelCaption({ children }: PanelCaptionProps) {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
      style={styles.caption}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ caption: { flexShrink: 1 } });
