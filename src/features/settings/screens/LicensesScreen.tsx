import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { sizes, spacing } from '../../../shared/constants/theme';
import { useBottomPadding } from '../../../shared/hooks/useBottomPadding';
import { LicenseSheet } from '../components/LicenseSheet';
import { RowSeparator } from '../components/RowSeparator';
import { useLicenses, type License } from '../hooks/licenseQueries';

export function LicensesScreen() {
  const { t } = useTranslation('settings');
  const paddingBottom = useBottomPadding();
  const [selectedLicense, setSelectedLicense] = useState<License | null>(null);
  const licenses = useLicenses();

  return (
    <Screen title={t('licenses.title')} isScrollable={false}>
      <FlashList
        data={licenses.data}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.spdxId}
            onPress={() => setSelectedLicense(item)}
          />
        )}
        ListHeaderComponent={
          <Text color="textSecondary" style={styles.introduction}>
            {t('licenses.introduction')}
          </Text>
        }
        ItemSeparatorComponent={RowSeparator}
        contentContainerStyle={{
          paddingHorizontal: sizes.screenMargin,
          paddingBottom,
        }}
      />
      {selectedLicense && (
        <LicenseSheet
          license={selectedLicense}
          onClose={() => setSelectedLicense(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingVertical: spacing.sm },
});
