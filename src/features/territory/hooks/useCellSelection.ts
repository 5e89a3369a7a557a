import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useServices } from '../../../shared/hooks/useServices';
import { buildSelectionSource } from '../utils/territorySources';

/** Holds the selected cell and its outline. Android's back button clears it. */
export function useCellSelection() {
  const { backButton } = useServices();
  const [cellId, setCellId] = useState<string | null>(null);
  const source = useMemo(
    () => (cellId === null ? undefined : buildSelectionSource(cellId)),
    [cellId],
  );

  useFocusEffect(
    useCallback(() => {
      if (cellId !== null) {
        return backButton.intercept(() => setCellId(null));
      }
    }, [backButton, cellId]),
  );

  return {
    cellId,
    source,
    toggleCell: (pressedId: string) =>
      setCellId(pressedId === cellId ? null : pressedId),
    clearCell: () => setCellId(null),
  };
}
