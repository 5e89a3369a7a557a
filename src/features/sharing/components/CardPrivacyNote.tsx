import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { spacing, typography } from '../../../shared/constants/theme';

interface CardPrivacyNoteProps {
  /** The note is blank without it. */
  note: PrivacyNoteName | null | undefined;
}

const SAFE_ICON = { name: 'shield-check', color: 'success' } as const;
const WARNING_ICON = { name: 'shield-off-outline', color: 'warning' } as const;

const NOTE_ICONS = {
  hidden: SAFE_ICON,
  middleThird: SAFE_ICON,
  tripHidden: SAFE_ICON,
  tripMiddleThirds: SAFE_ICON,
  mapHidden: SAFE_ICON,
  mapRestored: SAFE_ICON,
  period: SAFE_ICON,
  shown: WARNING_ICON,
  mapShown: WARNING_ICON,
};

export type PrivacyNoteName = keyof typeof NOTE_ICONS;

/** Says whether the card shows where the driver parks. */
export function CardPrivacyNote({ note }: CardPrivacyNoteProps) {
  const { t } = useTranslation('sharing');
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
