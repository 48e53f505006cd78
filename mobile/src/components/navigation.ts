import { type NativeStackNavigationOptions, router } from 'expo-router';

import { colors } from '@/theme';

export const stackOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.page },
} satisfies NativeStackNavigationOptions;

/**
 * For editors and details. It is a pushed screen that rises, not a native modal: on iOS those
 * cover the players and shift the keyboard's frame.
 */
export const risingScreen = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
} satisfies NativeStackNavigationOptions;

/** A screen opened by a link has nothing under it, and so leaves to Home. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
