import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Trophy, TrophyKind } from '../../../../common/api';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { spacing } from '../../../shared/constants/theme';
import { TROPHY_COLORS, TrophyArtwork } from './TrophyArtwork';
import { TrophySheet } from './TrophySheet';

interface TrophyKindButtonProps {
  kind: TrophyKind;
  /** The driver's trophies of this kind. */
  trophies: Trophy[];
}

/** Shows how often the driver won `kind`, and opens its details. */
export function TrophyKindButton({ kind, trophies }: TrophyKindButtonProps) {
  const { t } = useTranslation('trophies');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isWon = trophies.length > 0;
  const name = t(`kinds.${kind}.name`);
  const status = isWon
    ? t('wonCount', { count: trophies.length })
    : t('notWon');

  return (
    <>
      <Touchable
        aria-label={`${name}, ${status}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <TrophyArtwork kind={kind} size={80} isWon={isWon} />
        <Text
          variant="captionStrong"
          color={isWon ? 'textPrimary' : 'textSecondary'}
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {name}
        </Text>
        <Text
          variant="small"
          color={isWon ? TROPHY_COLORS[kind] : 'textMuted'}
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {status}
        </Text>
      </Touchable>
      {isSheetVisible && (
        <TrophySheet
          kind={kind}
          trophies={trophies}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center' },
  name: { marginTop: spacing.xs },
});
