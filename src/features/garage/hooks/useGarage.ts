import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../../shared/hooks/useServices';
import { useApiAction } from '../../account/hooks/useAccountActions';
import { useProfile } from '../../account/hooks/useSession';

export type Garage = ReturnType<typeof useGarage>;

/** Holds the garage's filters, and saves the chosen car. */
export function useGarage() {
  const { backButton, session } = useServices();
  const ownCar = useProfile()?.car ?? null;
  const [searchText, setSearchText] = useState('');
  const [openMake, setOpenMake] = useState<string | null>(null);
  const [requestedCarId, setRequestedCarId] = useState<number | null>(null);

  const saveAction = useApiAction(async (carModelId: number | null) => {
    Keyboard.dismiss();
    setRequestedCarId(carModelId);
    await session.updateProfile({ carModelId });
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
