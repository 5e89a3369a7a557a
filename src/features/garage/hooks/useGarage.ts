import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useApiAction } from '../../../shared/hooks/useApiAction';
import { useServices } from '../../../shared/hooks/useServices';
import { useProfile } from '../../../shared/hooks/useSession';
import { useCarUpdate } from './carQueries';

export type Garage = ReturnType<typeof useGarage>;

/** Holds the garage's filters, and saves the chosen car. */
export function useGarage() {
  const { backButton } = useServices();
  const updateCar = useCarUpdate();
  const ownCar = useProfile()?.car ?? null;
  const [searchText, setSearchText] = useState('');
  const [openMake, setOpenMake] = useState<string | null>(null);
  const [requestedCarId, setRequestedCarId] = useState<number | null>(null);

  const saveAction = useApiAction(async (carModelId: number | null) => {
    Keyboard.dismiss();
    setRequestedCarId(carModelId);
    await updateCar(carModelId);
    changeSearchText('');
  });

  /** A search covers every make. */
  function changeSearchText(text: string) {
    setSearchText(text);
    setOpenMake(null);
  }

  useEffect(
    () =>
      openMake === null
        ? undefined
        : backButton.intercept(() => setOpenMake(null)),
    [backButton, openMake],
  );

  return {
    ownCar,
    searchText,
    changeSearchText,
    // FlashList mutates its layout while rendering, so its data must not be a deferred value.
    query: searchText.trim(),
    openMake,
    setOpenMake,
    /** A null `carModelId` removes the car. */
    saveCar: saveAction.run,
    savingCarId: saveAction.isPending ? requestedCarId : null,
    isRemovingCar: saveAction.isPending && requestedCarId === null,
  };
}
