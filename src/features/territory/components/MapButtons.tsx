import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DISTRICT_ZOOM } from '../../../services/territory/cameraTargets';
import { IconButton } from '../../../shared/components/IconButton';
import { spacing } from '../../../shared/constants/theme';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import { useToast } from '../../../shared/hooks/useToast';
import type { AppMapHandle } from '../../../shared/map/components/AppMap';
import { logError } from '../../../shared/utils/logError';
import { RequirementSheet, useLocationAction } from '../../permissions';
import {
  useLocalCellCount,
  useTerritoryTargetReader,
} from '../hooks/cellQueries';

interface MapButtonsProps {
  mapRef: RefObject<AppMapHandle | null>;
}

function FitButton({ mapRef }: MapButtonsProps) {
  const { t } = useTranslation('territory');
  const readTarget = useTerritoryTargetReader();
  const fitAction = useAsyncAction(async () => {
    const target = await readTarget();
    if (target) {
      mapRef.current?.showTarget(target);
    }
  });
  return (
    <IconButton
      icon="fit-to-screen-outline"
      accessibilityLabel={t('fit')}
      onPress={fitAction.run}
    />
  );
}

function LocateButton({ mapRef }: MapButtonsProps) {
  const { t } = useTranslation('territory');
  const { foregroundLocation } = useServices();
  const showToast = useToast();
  const locateAction = useLocationAction(async () => {
    try {
      const center = await foregroundLocation.getCurrentCoordinate();
      mapRef.current?.setMarker(center);
      mapRef.current?.showTarget({ center, zoom: DISTRICT_ZOOM });
    } catch (error) {
      logError('Reading the current location', error);
      showToast(t('locateError'), 'error');
    }
  });
  return (
    <>
      <IconButton
        icon="crosshairs-gps"
        color={locateAction.isPending ? 'accent' : 'textPrimary'}
        accessibilityLabel={t('locate')}
        onPress={locateAction.run}
      />
      <RequirementSheet {...locateAction.sheetProps} />
    </>
  );
}

export function MapButtons({ mapRef }: MapButtonsProps) {
  const hasCells = Boolean(useLocalCellCount().data);
  return (
    <View style={styles.column}>
      {hasCells && <FitButton mapRef={mapRef} />}
      <LocateButton mapRef={mapRef} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'flex-end', gap: spacing.sm },
});
