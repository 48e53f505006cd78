import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/** Screens stay mounted under others, so coming back to one would otherwise show old rows. */
export function useRefetchOnReturn(refetch: (options: { cancelRefetch: false }) => unknown) {
  const visited = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (visited.current) void refetch({ cancelRefetch: false });
      visited.current = true;
    }, [refetch]),
  );
}
