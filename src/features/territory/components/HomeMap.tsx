import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_INSETS } from '../../../domain/geometry/camera';
import { spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { AppMap } from '../../../shared/map/components/AppMap';
import { useLocalSource } from '../hooks/cellQueries';
import { useNewCellHighlight } from '../hooks/useNewCellHighlight';
import { useTerritoryCamera } from '../hooks/useTerritoryCamera';
import { splitNewCells } from '../utils/territorySources';

interface HomeMapProps {
  /** The height of the title bar that covers the map. */
  topInset: number;
}

/** Fills its parent with the driver's cells around the latest drive. A tap opens the all-time map. */
export function HomeMap({ topInset }: HomeMapProps) {
  const { t } = useTranslation('territory');
  const navigation = useAppNavigation();
  const { mapRef, defaultTarget, viewport, setViewport } =
    useTerritoryCamera('drive');
  const [isLoaded, setIsLoaded] = useState(false);
  const source = useLocalSource(viewport).data;
  const newCellIds = useNewCellHighlight(mapRef, isLoaded);
  const sources = useMemo(() => {
    if (!source) {
      return [];
    }
    return newCellIds ? splitNewCells(source, newCellIds) : [source];
  }, [newCellIds, source]);

  return (
    defaultTarget && (
      <AppMap
        ref={mapRef}
        accessibilityLabel={t('map.allTime')}
        sources={sources}
        initialTarget={defaultTarget}
        insets={{ ...NO_INSETS, top: topInset, bottom: spacing.lg }}
        isInteractive={false}
        isBackdrop
        onLoad={() => setIsLoaded(true)}
        onViewportChange={setViewport}
        onPress={() => navigation.navigate('Territory', { tab: 'allTime' })}
      />
    )
  );
}
