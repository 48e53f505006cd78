import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';

import { colors, motion, radius, sizes, space } from '@/theme';

import { AppText } from './app-text';
import { useAnnouncement } from './error-text';
import { failureMessage } from './failure';
import { Icon } from './icon';

const SHOWN_MS = 4000;

const useToast = create<{ shown?: { message: string; failed: boolean } }>(() => ({}));

const hide = () => useToast.setState({ shown: undefined });

export const toast = (message: string) => useToast.setState({ shown: { message, failed: false } });

/** Shows what went wrong, for an action that has no form to show it in. */
export const toastFailure = (error: unknown) =>
  useToast.setState({ shown: { message: failureMessage(error), failed: true } });

export function ToastHost() {
  const { shown } = useToast();
  const insets = useSafeAreaInsets();
  useAnnouncement(shown?.message);

  useEffect(() => hide, []);
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(hide, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  // At the top, where neither the keyboard nor a sheet covers it.
  const note = (
    <Animated.View
      entering={FadeIn.duration(motion.fadeMs)}
      style={[styles.dock, { top: insets.top + sizes.header }]}
    >
      <View role="status" aria-live="polite" style={styles.toast}>
        <Icon
          name={shown.failed ? 'alert-circle' : 'checkmark-circle'}
          size={20}
          color={shown.failed ? colors.dangerText : colors.success}
        />
        <AppText style={styles.message}>{shown.message}</AppText>
      </View>
    </Animated.View>
  );
  if (Platform.OS !== 'ios') return note;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{note}</FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.input,
    backgroundColor: colors.raised,
  },
  message: { flexShrink: 1 },
});
