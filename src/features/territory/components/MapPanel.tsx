import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import {
  applyOpacity,
  colors,
  radii,
  spacing,
} from '../../../shared/constants/theme';

interface MapPanelProps {
  /** A row below a divider. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Most contents fit in it, so the panel and the buttons above it stay in place when they change. */
export const MIN_PANEL_HEIGHT = 140;

/** The card that floats at the bottom of the territory map. */
export function MapPanel({ footer, children }: MapPanelProps) {
  return (
    <Card testID="territory-panel" style={styles.panel}>
      <View style={styles.content}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: MIN_PANEL_HEIGHT,
    paddingVertical: 0,
    borderRadius: radii.panel,
    borderColor: colors.border,
    boxShadow: `0 4px 16px ${applyOpacity(colors.background, 0.7)}`,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.md,
  },
  footer: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
