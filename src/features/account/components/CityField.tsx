import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { CitySummary } from '../../../../common/api';
import { BottomSheet } from '../../../shared/components/BottomSheet';
import {
  FieldLayout,
  type FieldLayoutProps,
} from '../../../shared/components/FieldLayout';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, sizes, spacing } from '../../../shared/constants/theme';
import { CitySearch } from './CitySearch';

interface CityFieldProps extends FieldLayoutProps {
  value: CitySummary | null;
  onChange(city: CitySummary): void;
  /** Makes the field optional. */
  onClear?(): void;
}

/** A form field that opens a city search in a sheet. */
export function CityField({
  label,
  value,
  onChange,
  onClear,
  hint,
  errorMessage,
}: CityFieldProps) {
  const { t } = useTranslation('account');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const valueText = value?.name ?? t('city.placeholder');

  function openSheet() {
    // The sheet avoids only a keyboard that appears after it has mounted.
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function selectCity(city: CitySummary) {
    setIsSheetVisible(false);
    onChange(city);
  }

  return (
    <FieldLayout label={label} hint={hint} errorMessage={errorMessage}>
      <View
        style={[styles.box, errorMessage !== undefined && styles.invalidBox]}
      >
        <Touchable
          aria-label={`${label}, ${valueText}`}
          onPress={openSheet}
          style={styles.value}
        >
          <Icon name="map-marker-outline" color="textMuted" />
          <Text
            color={value ? 'textPrimary' : 'textMuted'}
            numberOfLines={1}
            style={styles.valueText}
          >
            {valueText}
          </Text>
          {!(value && onClear) && (
            <Icon name="chevron-down" color="textMuted" />
          )}
        </Touchable>
        {value && onClear && (
          <IconButton
            isPlain
            icon="close-circle"
            color="textMuted"
            accessibilityLabel={t('city.clear')}
            onPress={onClear}
          />
        )}
      </View>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('city.placeholder')}
        onClose={() => setIsSheetVisible(false)}
      >
        <CitySearch onSelect={selectCity} />
      </BottomSheet>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  invalidBox: { borderColor: colors.error },
  value: {
    flex: 1,
    minHeight: sizes.button - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  valueText: { flex: 1, fontSize: 17 },
});
