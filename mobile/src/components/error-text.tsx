import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { AppText } from './app-text';

/** Says `message` aloud on iOS, which has no live regions. */
export function useAnnouncement(message: string | null | undefined) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

interface Props {
  message: string | null | undefined;
  centred?: boolean;
}

export function ErrorText({ message, centred }: Props) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="caption" tone="danger" centred={centred}>
      {message}
    </AppText>
  );
}
