import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MessageState } from '../../../shared/components/MessageState';
import { spacing } from '../../../shared/constants/theme';
import { StartRecordingButton } from '../../recording';
import { MapPanel } from './MapPanel';

/** Large text scrolls beyond this height, so that the panel stays below the header. */
const MAX_MESSAGE_HEIGHT = 280;

export function EmptyTerritoryPanel() {
  const { t } = useTranslation('territory');
  return (
    <MapPanel>
      <ScrollView alwaysBounceVertical={false} style={styles.message}>
        <MessageState
          isCompact
          icon="hexagon-multiple"
          title={t('allTime.empty.title')}
          message={t('allTime.empty.message')}
        />
      </ScrollView>
      <View style={styles.action}>
        <StartRecordingButton />
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  message: { maxHeight: MAX_MESSAGE_HEIGHT },
  action: { marginBottom: spacing.xs },
});
