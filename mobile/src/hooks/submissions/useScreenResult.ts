import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { Coordinates, PhotoDataUri } from '@/types/adapters';

/** Route parameters through which a picker screen returns a value to the screen below it. */
interface ScreenResults {
  pickedLocation?: Coordinates;
  capturedPhoto?: PhotoDataUri;
}

export function useReturnResult(): (result: ScreenResults) => void {
  const navigation = useNavigation();
  return (result) => {
    // A second tap during the closing animation would close the screen below too.
    if (!navigation.isFocused()) return;
    const source = navigation.getState()?.routes.at(-2)?.key;
    navigation.dispatch({ ...CommonActions.setParams(result), source });
    navigation.goBack();
  };
}

/** Calls `onResult` once for each value that a picker screen returns under `name`. */
export function useScreenResult<Name extends keyof ScreenResults>(
  name: Name,
  onResult: (result: NonNullable<ScreenResults[Name]>) => void,
): void {
  const navigation = useNavigation();
  const params: ScreenResults | undefined = useRoute().params;
  const result = params?.[name];
  const handleResult = useEffectEvent(onResult);
  useEffect(() => {
    if (!result) return;
    navigation.dispatch(CommonActions.setParams({ [name]: undefined }));
    handleResult(result);
  }, [navigation, name, result]);
}
