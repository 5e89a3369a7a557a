import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListedDriver } from '../../../../common/api';
import { BottomSheet } from '../../../shared/components/BottomSheet';
import { Button } from '../../../shared/components/Button';
import { Confirmation } from '../../../shared/components/ConfirmationSheet';
import { HexBadge } from '../../../shared/components/HexBadge';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { Text } from '../../../shared/components/Text';
import { colors, spacing } from '../../../shared/constants/theme';
import { useDriverLabels } from '../../../shared/game/useDriverLabels';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useInlineApiAction } from '../../../shared/hooks/useApiAction';
import { useToast } from '../../../shared/hooks/useToast';
import { useBlockMutation } from '../hooks/safetyQueries';
import { ReportForm } from './ReportForm';

type SheetStep = 'details' | 'report' | 'reported' | 'block';

interface DriverSafetySheetProps {
  driver: ListedDriver;
  initialStep?: SheetStep;
  /** Omits the Block action. */
  isBlocked?: boolean;
  onBlocked?(): void;
  onClose(): void;
  /** The content of the `details` step, above the Report and Block actions. */
  children?: ReactNode;
}

/**
 * A sheet about another driver that leads to reporting and blocking. It is visible while mounted.
 * The steps share one modal, because iOS cannot present a modal while another closes.
 */
export function DriverSafetySheet({
  driver,
  initialStep = 'details',
  isBlocked = false,
  onBlocked,
  onClose,
  children,
}: DriverSafetySheetProps) {
  const { t } = useTranslation('safety');
  const showToast = useToast();
  const { userId } = driver;
  const { name } = useDriverLabels(driver);
  const [step, setStep] = useState(initialStep);
  const blockMutation = useBlockMutation(() => {
    showToast(t('block.done', { name }));
    onClose();
    onBlocked?.();
  });
  const blockAction = useInlineApiAction(() =>
    blockMutation.mutateAsync({ params: { userId } }),
  );
  const title = step === 'details' ? name : t(`${step}.title`, { name });
  useAnnouncement(title);

  const blockRow = !isBlocked && (
    <ListRow
      isDestructive
      icon="cancel"
      title={t('block.action')}
      onPress={() => setStep('block')}
    />
  );
  return (
    <BottomSheet isVisible title={title} onClose={onClose}>
      {step === 'details' && (
        <>
          {children}
          <View style={styles.actions}>
            <ListRow
              icon="flag-outline"
              title={t('report.action')}
              onPress={() => setStep('report')}
            />
            {blockRow}
          </View>
        </>
      )}
      {step === 'report' && (
        <ReportForm subject={{ userId }} onSent={() => setStep('reported')} />
      )}
      {step === 'reported' && (
        <>
          <View style={styles.receipt}>
            <HexBadge size={64} color="success">
              <Icon name="check-bold" size={28} color="success" />
            </HexBadge>
            <Text color="textSecondary" style={styles.receiptText}>
              {t(isBlocked ? 'reported.message' : 'reported.messageWithBlock')}
            </Text>
          </View>
          {blockRow}
          <Button label={t('reported.close')} onPress={onClose} />
        </>
      )}
      {step === 'block' && (
        <Confirmation
          message={t('block.message')}
          confirmLabel={t('block.confirm')}
          isPending={blockAction.isPending}
          errorMessage={blockAction.errorMessage}
          onConfirm={blockAction.run}
          onClose={onClose}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: {
    marginTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  receipt: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  receiptText: { flex: 1 },
});
