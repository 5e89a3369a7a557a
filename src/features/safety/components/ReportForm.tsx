import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REPORT_REASONS, type ReportReason } from '../../../../common/api';
import { hasErrorCode } from '../../../services/api/ApiError';
import { Button } from '../../../shared/components/Button';
import { ErrorNotice } from '../../../shared/components/ErrorNotice';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useInlineApiAction } from '../../../shared/hooks/useApiAction';
import { useReportMutation } from '../hooks/safetyQueries';

interface ReportFormProps {
  subject: { userId: string } | { clubId: string };
  onSent(): void;
}

/** The content of a sheet that asks for a reason and sends the report. */
export function ReportForm({ subject, onSent }: ReportFormProps) {
  const { t } = useTranslation('safety');
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(
    null,
  );
  const mutation = useReportMutation(onSent);
  const sendAction = useInlineApiAction((reason: ReportReason) =>
    mutation.mutateAsync({ body: { ...subject, reason } }),
  );

  return (
    <>
      <Text color="textSecondary">{t('report.message')}</Text>
      <View
        role="radiogroup"
        aria-label={t('report.reason')}
        style={styles.options}
      >
        {REPORT_REASONS.map(reason => {
          const isSelected = reason === selectedReason;
          return (
            <Touchable
              key={reason}
              role="radio"
              aria-checked={isSelected}
              onPress={() => setSelectedReason(reason)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <ListRow
                title={t(`report.reasons.${reason}.title`)}
                subtitle={t(`report.reasons.${reason}.description`)}
                trailing={
                  <Icon
                    name={isSelected ? 'check-circle' : 'circle-outline'}
                    color={isSelected ? 'accent' : 'textMuted'}
                  />
                }
              />
            </Touchable>
          );
        })}
      </View>
      <ErrorNotice
        message={
          hasErrorCode(mutation.error, 'rate_limited')
            ? t('report.limitReached')
            : sendAction.errorMessage
        }
      />
      <Button
        label={t('report.send')}
        isDisabled={selectedReason === null}
        isLoading={sendAction.isPending}
        onPress={() => selectedReason && sendAction.run(selectedReason)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm, marginBottom: spacing.xs },
  option: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 2,
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selectedOption: {
    backgroundColor: colors.surfaceAccent,
    borderColor: colors.accent,
  },
});
