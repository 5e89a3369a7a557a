import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Screen } from '../../../shared/components/Screen';
import { colors, sizes, spacing } from '../../../shared/constants/theme';
import { useCardActions } from '../hooks/useCardActions';
import { CARD_VIEW_SIZE } from '../utils/cardUnits';
import { CardPreview } from './CardPreview';
import { CardPrivacyNote, type PrivacyNoteName } from './CardPrivacyNote';
import { PhotoPermissionSheet } from './PhotoPermissionSheet';

interface ShareScreenLayoutProps {
  /** Selects among the card's variants. */
  variantControl?: ReactNode;
  privacyNote: PrivacyNoteName | null | undefined;
  /** A card built on `CardFrame`. A skeleton is shown without it. */
  children: ReactNode;
}

/** Previews a card, and saves or sends it. */
export function ShareScreenLayout({
  variantControl,
  privacyNote,
  children,
}: ShareScreenLayoutProps) {
  const { t } = useTranslation('sharing');
  const { cardRef, saveAction, sendAction, isPermissionDenied, dismissDenial } =
    useCardActions();

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      footer={
        <View style={styles.actions}>
          <Button
            variant="secondary"
            icon="tray-arrow-down"
            label={t('save.label')}
            isDisabled={!children}
            isLoading={saveAction.isPending}
            onPress={saveAction.run}
            style={styles.action}
          />
          <Button
            icon="send"
            label={t('send.label')}
            isDisabled={!children}
            isLoading={sendAction.isPending}
            onPress={sendAction.run}
            style={styles.action}
          />
        </View>
      }
    >
      <View style={styles.content}>
        {variantControl && (
          <View style={styles.variants}>{variantControl}</View>
        )}
        <CardPreview>
          {children && (
            <View
              ref={cardRef}
              testID="share-card"
              accessible
              collapsable={false}
              style={styles.card}
            >
              {children}
            </View>
          )}
        </CardPreview>
        <CardPrivacyNote note={privacyNote} />
      </View>
      <PhotoPermissionSheet
        isVisible={isPermissionDenied}
        onClose={dismissDenial}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: sizes.screenMargin },
  variants: { width: 250, alignSelf: 'center' },
  card: { ...CARD_VIEW_SIZE, backgroundColor: colors.background },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
