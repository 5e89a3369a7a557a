import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CitySummary } from '../../../../common/api';
import { BottomSheet } from '../../../shared/components/BottomSheet';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, sizes, spacing } from '../../../shared/constants/theme';
import { CitySearch } from './CitySearch';

interface CityFieldProps {
  label: string;
  value: CitySummary | null;
  onChange(city: CitySummary): void;
  /** Makes the field optional. */
  onClear?(): void;
  /** Shown under the field unless `errorMessage` is set. */
  hint?: string;
  errorMessage?: string;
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
  const message = errorMessage ?? hint;

  function selectCity(city: CitySummary) {
    setIsSheetVisible(false);
    onChange(city);
  }

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="textSecondary">
        {label}
      </Text>
      <View
        style={[styles.box, errorMessage !== undefined && styles.invalidBox]}
      >
        <Touchable
          aria-label={`${label}, ${valueText}`}
          onPress={() => setIsSheetVisible(true)}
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
      {message ? (
        <Text
          role={errorMessage ? 'alert' : undefined}
          variant="caption"
          color={errorMessage ? 'error' : 'textMuted'}
        >
          {message}
        </Text>
      ) : null}
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('city.placeholder')}
        onClose={() => setIsSheetVisible(false)}
      >
        <CitySearch onSelect={selectCity} />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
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
