import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Screen } from '../../../shared/components/Screen';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { sizes, spacing } from '../../../shared/constants/theme';
import type { ScreenProps } from '../../../shared/types/navigation';
import { DriveUnavailable } from '../../drives';
import { CardPreview } from '../components/CardPreview';
import { CardPrivacyNote } from '../components/CardPrivacyNote';
import { PhotoPermissionSheet } from '../components/PhotoPermissionSheet';
import { ShareCard } from '../components/ShareCard';
import { useDriveCard } from '../hooks/cardQueries';
import { useCardActions } from '../hooks/useCardActions';
import type { CardVariant } from '../utils/cardLayout';

const VARIANTS: CardVariant[] = ['simple', 'detailed'];

export function ShareCardScreen({ route }: ScreenProps<'ShareCard'>) {
  const { t } = useTranslation('sharing');
  const { drive, card, isError, retryLoad } = useDriveCard(
    route.params.driveId,
  );
  const [variant, setVariant] = useState<CardVariant>('simple');
  const { cardRef, saveAction, sendAction, isPermissionDenied, dismissDenial } =
    useCardActions();

  if (isError || drive === null) {
    return <DriveUnavailable isError={isError} onRetry={retryLoad} />;
  }
  const cardView = drive && card && (
    <ShareCard
      ref={cardRef}
      drive={drive}
      route={card.route}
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
            isDisabled={!cardView}
            isLoading={saveAction.isPending}
            onPress={saveAction.run}
            style={styles.action}
          />
          <Button
            icon="send"
            label={t('send.label')}
            isDisabled={!cardView}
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
        <CardPreview>{cardView}</CardPreview>
        <CardPrivacyNote card={card} />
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
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
