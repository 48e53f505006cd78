import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { t } from '@/i18n';

import { confirm } from './confirm';
import { goBack } from './navigation';
import { useBrowserBack } from './use-browser-back';

/**
 * Asks before a screen with unsaved changes is left by any means. Returns a function that leaves
 * without asking, for after a save: it goes back, unless given another way to go.
 */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const released = useRef(false);

  useBrowserBack(unsaved);
  usePreventRemove(unsaved, ({ data }) => {
    if (released.current) {
      released.current = false;
      navigation.dispatch(data.action);
      return;
    }
    void confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      destructive: true,
    }).then((agreed) => {
      if (agreed) navigation.dispatch(data.action);
    });
  });

  return (go?: () => void) => {
    released.current = true;
    (go ?? goBack)();
  };
}
