import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** VoiceOver and TalkBack skip what has faded out, so for them nothing may fade. */
export function useScreenReader(): boolean {
  const [on, setOn] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setOn);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setOn);
    return () => subscription.remove();
  }, []);
  return on;
}
