import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { colors, radii } from '../../../shared/constants/theme';
import { useLayoutSize } from '../../../shared/hooks/useLayoutSize';
import { CARD_VIEW_SIZE } from '../utils/cardUnits';

interface CardPreviewProps {
  /** A view of CARD_VIEW_SIZE. A skeleton is shown without it. */
  children: ReactNode;
}

const { width: CARD_WIDTH, height: CARD_HEIGHT } = CARD_VIEW_SIZE;

/** Scales the card to the available space with a transform, which its capture ignores. */
export function CardPreview({ children }: CardPreviewProps) {
  const { size, onLayout } = useLayoutSize();
  const scale = size
    ? Math.min(size.width / CARD_WIDTH, size.height / CARD_HEIGHT)
    : 1;

  return (
    <View
      onLayout={onLayout}
      style={[styles.container, !size && styles.unmeasured]}
    >
      <View
        style={[
          styles.frame,
          { width: scale * CARD_WIDTH, height: scale * CARD_HEIGHT },
        ]}
      >
        <View style={[styles.content, { transform: [{ scale }] }]}>
          {children || (
            <Skeleton>
              <SkeletonBlock height={CARD_HEIGHT} />
            </Skeleton>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  unmeasured: { opacity: 0 },
  frame: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  content: { width: CARD_WIDTH, height: CARD_HEIGHT },
});
