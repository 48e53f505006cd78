import { useEffect } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';

import { t } from '@/i18n';
import { colors, radius, space } from '@/theme';

import { AppText } from './app-text';
import { Button } from './button';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const useAsked = create<{ asked?: Question & { resolve: (agreed: boolean) => void } }>(() => ({}));

function answer(agreed: boolean) {
  useAsked.getState().asked?.resolve(agreed);
  useAsked.setState({ asked: undefined });
}

const decline = () => answer(false);

/** Asks, and resolves to whether the user agreed. A newer question declines an open one. */
export function confirm(question: Question): Promise<boolean> {
  decline();
  Keyboard.dismiss();
  return new Promise((resolve) => useAsked.setState({ asked: { ...question, resolve } }));
}

export function ConfirmHost() {
  const { asked } = useAsked();
  useEffect(() => decline, []);
  if (!asked) return null;

  const dialog = (
    <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
      <View onAccessibilityEscape={decline} style={styles.card}>
        <AppText role="heading" variant="section" centred>
          {asked.title}
        </AppText>
        {asked.message ? (
          <AppText tone="secondary" centred>
            {asked.message}
          </AppText>
        ) : null}
        <Button
          label={asked.confirmLabel}
          variant={asked.destructive ? 'danger' : 'primary'}
          onPress={() => answer(true)}
          style={styles.first}
        />
        <Button
          label={asked.cancelLabel ?? t('common.cancel')}
          variant="outline"
          onPress={decline}
        />
      </View>
    </ScrollView>
  );

  // iOS will not present a second modal from the root while a sheet is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{dialog}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={asked.title}
      onRequestClose={decline}
    >
      {dialog}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl },
  card: {
    width: '100%',
    maxWidth: 380,
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  first: { marginTop: space.sm },
});
