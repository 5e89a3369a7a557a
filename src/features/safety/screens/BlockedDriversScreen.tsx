import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ListedDriver } from '../../../../common/api';
import { MessageState } from '../../../shared/components/MessageState';
import { RowCard } from '../../../shared/components/RowCard';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { DriverIdentity } from '../../../shared/game/DriverIdentity';
import { GameScreen } from '../../../shared/game/GameScreen';
import { ServerList } from '../../../shared/game/ServerList';
import { usePagedRows } from '../../../shared/game/usePagedRows';
import { getUserId } from '../../../shared/utils/drivers';
import { BlockedDriverSheet } from '../components/BlockedDriverSheet';
import { useBlockedDrivers } from '../hooks/safetyQueries';

export function BlockedDriversScreen() {
  const { t } = useTranslation('safety');
  const { rows, listProps } = usePagedRows<ListedDriver>(
    useBlockedDrivers(),
    getUserId,
  );
  const [selectedDriver, setSelectedDriver] = useState<ListedDriver | null>(
    null,
  );

  return (
    <GameScreen
      title={t('blockedList.title')}
      isScrollable={false}
      gate={{
        icon: 'account-cancel',
        title: t('blockedList.gate.title'),
        message: t('blockedList.gate.message'),
      }}
    >
      <ServerList
        {...listProps}
        items={rows}
        renderItem={({ item }) => (
          <RowCard onPress={() => setSelectedDriver(item)}>
            <DriverIdentity driver={item} />
            <Text
              variant="control"
              color="accent"
              maxFontSizeMultiplier={1.2}
              style={styles.action}
            >
              {t('unblock.action')}
            </Text>
          </RowCard>
        )}
      >
        {rows.length === 0 ? (
          <MessageState
            icon="account-cancel"
            title={t('blockedList.empty.title')}
            message={t('blockedList.empty.message')}
          />
        ) : (
          <Text variant="caption" color="textSecondary" style={styles.caption}>
            {t('blockedList.caption')}
          </Text>
        )}
      </ServerList>
      {selectedDriver && (
        <BlockedDriverSheet
          driver={selectedDriver}
          onClose={() => setSelectedDriver(null)}
        />
      )}
    </GameScreen>
  );
}

const styles = StyleSheet.create({
  caption: { margin: spacing.xs, marginBottom: spacing.lg },
  action: { marginHorizontal: spacing.xs },
});
