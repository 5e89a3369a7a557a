import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { TintedCard } from '../../../shared/components/TintedCard';
import { spacing } from '../../../shared/constants/theme';
import { selectCrest } from '../../../shared/game/selectCrest';
import { ClubCrest } from '../../../shared/game/ClubCrest';

interface ClubIdentityCardProps {
  /** An empty name shows a placeholder. */
  name: string;
  caption: string | undefined;
  /** The driver's own club has the colour of its cells on the map. */
  isOwn: boolean;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** A longer name is set in a smaller size. */
const MAX_TITLE_LENGTH = 20;

export function ClubIdentityCard({
  name,
  caption,
  isOwn,
  trailing,
  children,
}: ClubIdentityCardProps) {
  const { t } = useTranslation('clubs');
  const crest = selectCrest(name, isOwn);

  return (
    <TintedCard color={crest.color} style={styles.card}>
      <View style={styles.identity}>
        <ClubCrest crest={crest} size={72} />
        <View style={styles.text}>
          <Text
            variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
            color={name ? 'textPrimary' : 'textMuted'}
            numberOfLines={3}
          >
            {name || t('form.namePlaceholder')}
          </Text>
          {caption ? (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {children}
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, marginLeft: spacing.sm },
});
