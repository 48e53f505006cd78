import * as Haptics from 'expo-haptics';

// Feedback is a courtesy: a phone without it must not fail the action.
const ignore = () => undefined;

export const haptics = {
  light: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
  selection: () => void Haptics.selectionAsync().catch(ignore),
};
