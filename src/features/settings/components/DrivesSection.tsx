import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../../shared/components/ListRow';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useSettings } from '../../../shared/hooks/useSettings';
import { LastExportRow } from '../../transfer';
import { useSaveSettings } from '../hooks/useSaveSettings';
import { SettingsSection } from './SettingsSection';

const UNIT_OPTIONS = [
  { value: 'km', label: 'km' },
  { value: 'mi', label: 'mi' },
] as const;

export function DrivesSection() {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const units = useSettings(settings => settings.units);
  const saveSettings = useSaveSettings();
  const openTransfer = () => navigation.navigate('Transfer');

  return (
    <SettingsSection title={t('sections.drives')}>
      <ListRow
        icon="ruler"
        title={t('units')}
        trailing={
          <SegmentedControl
            options={UNIT_OPTIONS}
            value={units}
            onChange={value => saveSettings({ units: value })}
            accessibilityLabel={t('units')}
            style={styles.unitControl}
          />
        }
      />
      <LastExportRow
        icon="tray-arrow-up"
        title={t('exportDrives')}
        onPress={openTransfer}
      />
      <ListRow
        icon="tray-arrow-down"
        title={t('importDrives')}
        onPress={openTransfer}
      />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({ unitControl: { width: 128 } });
