import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { spacing, typography } from '../../../shared/constants/theme';
import type { DriveCard } from '../hooks/cardQueries';

interface CardPrivacyNoteProps {
  /** The note is blank without it. */
  card: DriveCard | null | undefined;
}

const NOTE_ICONS = {
  hidden: { name: 'shield-check', color: 'success' },
  middleThird: { name: 'shield-check', color: 'success' },
  shown: { name: 'shield-off-outline', color: 'warning' },
} as const;

function selectNote(card: DriveCard): keyof typeof NOTE_ICONS {
  if (card.route.isMiddleThird) {
    return 'middleThird';
  }
  return card.hasUnprotectedPlace ? 'shown' : 'hidden';
}

/** Says whether the card shows the ends of the drive. */
export function CardPrivacyNote({ card }: CardPrivacyNoteProps) {
  const { t } = useTranslation('sharing');
  const note = card && selectNote(card);
  return (
    <View style={styles.row}>
      {note && (
        <>
          <Icon {...NOTE_ICONS[note]} size={16} />
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
            style={styles.text}
          >
            {t(`privacyNote.${note}`)}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: typography.caption.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: -spacing.xs,
  },
  text: { flexShrink: 1 },
});
