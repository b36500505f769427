import { useCallback } from 'react';

import { useRootNavigation } from './useRootNavigation';

/** Returns a function that closes the calling route if it is on top, and reports whether it did. */
export function useCloseRoute(): () => boolean {
  const navigation = useRootNavigation();
  return useCallback(() => {
    const isOnTop = navigation.isFocused();
    if (isOnTop) {
      navigation.goBack();
    }
    return isOnTop;
  }, [navigation]);
}
