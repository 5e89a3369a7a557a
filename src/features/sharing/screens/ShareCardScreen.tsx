import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { Screen } from '../../../shared/components/Screen';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Text } from '../../../shared/components/Text';
import { sizes, spacing } from '../../../shared/constants/theme';
import type { ScreenProps } from '../../../shared/types/navigation';
import { DriveUnavailable, useDriveContent } from '../../drives';
import { CardPreview } from '../components/CardPreview';
import { PhotoPermissionSheet } from '../components/PhotoPermissionSheet';
import { ShareCard } from '../components/ShareCard';
import { useCardActions } from '../hooks/useCardActions';
import { buildCardRoute } from '../utils/buildCardRoute';
import type { CardVariant } from '../utils/cardLayout';

const VARIANTS: CardVariant[] = ['simple', 'detailed'];

export function ShareCardScreen({ route }: ScreenProps<'ShareCard'>) {
  const { t } = useTranslation('sharing');
  const {
    drive,
    content: cardRoute,
    isError,
    retryLoad,
  } = useDriveContent(route.params.driveId, 'cardRoute', buildCardRoute);
  const [variant, setVariant] = useState<CardVariant>('simple');
  const { cardRef, saveAction, sendAction, isPermissionDenied, dismissDenial } =
    useCardActions();

  if (isError || drive === null) {
    return <DriveUnavailable isError={isError} onRetry={retryLoad} />;
  }
  const card = drive && cardRoute && (
    <ShareCard
      ref={cardRef}
      drive={drive}
      route={cardRoute}
      variant={variant}
    />
  );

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
            isDisabled={!card}
            isLoading={saveAction.isPending}
            onPress={saveAction.run}
            style={styles.action}
          />
          <Button
            icon="send"
            label={t('send.label')}
            isDisabled={!card}
            isLoading={sendAction.isPending}
            onPress={sendAction.run}
            style={styles.action}
          />
        </View>
      }
    >
      <View style={styles.content}>
        <SegmentedControl<CardVariant>
          accessibilityLabel={t('variant.label')}
          options={VARIANTS.map(value => ({
            value,
            label: t(`variant.${value}`),
          }))}
          value={variant}
          onChange={setVariant}
          style={styles.variants}
        />
        <CardPreview>{card}</CardPreview>
        <View style={styles.privacyNote}>
          <Icon name="shield-check" size={16} color="success" />
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
            style={styles.privacyText}
          >
            {t('privacyNote')}
          </Text>
        </View>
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
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: -spacing.xs,
  },
  privacyText: { flexShrink: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
