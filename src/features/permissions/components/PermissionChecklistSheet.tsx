import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  ALL_REQUIREMENTS,
  getRequirement,
  isAndroidRequirement,
  type RequirementName,
} from '../../../services/permissions/requirements';
import {
  BottomSheet,
  type BottomSheetProps,
} from '../../../shared/components/BottomSheet';
import { Icon } from '../../../shared/components/Icon';
import { Notice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { useServices } from '../../../shared/hooks/useServices';
import { useUnmetRequirement } from '../hooks/useUnmetRequirement';
import { RequirementNotice } from './RequirementNotice';

type PermissionChecklistSheetProps = Pick<
  BottomSheetProps,
  'isVisible' | 'onClose'
>;

function ChecklistRow({ name }: { name: RequirementName }) {
  const { t } = useTranslation('permissions');
  const isMet = useStore(
    useServices().permissionStore,
    state => getRequirement(state, name).status === 'granted',
  );
  const title = t(`requirements.${name}.name`);
  const status = t(isMet ? 'checklist.met' : 'checklist.unmet');

  return (
    <View accessible aria-label={`${title}, ${status}`} style={styles.row}>
      <Icon
        name={isMet ? 'check-circle' : 'alert-circle-outline'}
        color={isMet ? 'success' : 'warning'}
      />
      <Text style={styles.title}>{title}</Text>
      <Text variant="caption" color={isMet ? 'textMuted' : 'warning'}>
        {status}
      </Text>
    </View>
  );
}

/** Lists every requirement, and offers the fix for the first unmet one. */
export function PermissionChecklistSheet(
  sheetProps: PermissionChecklistSheetProps,
) {
  const { t } = useTranslation('permissions');
  const requirement = useUnmetRequirement(ALL_REQUIREMENTS);
  const { operatingSystem } = useServices().permissions;
  const names = ALL_REQUIREMENTS.filter(
    name => operatingSystem === 'android' || !isAndroidRequirement(name),
  );

  return (
    <BottomSheet {...sheetProps} title={t('checklist.title')}>
      {requirement && <RequirementNotice requirement={requirement} />}
      {names.map(name => (
        <ChecklistRow key={name} name={name} />
      ))}
      {operatingSystem === 'ios' && (
        <Notice
          icon="gesture-swipe-up"
          color="accent"
          message={t('forceQuitWarning')}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
});
