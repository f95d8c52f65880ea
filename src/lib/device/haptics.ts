import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export interface Haptics {
  tick(): Promise<void>;
}

export const expoHaptics: Haptics = {
  tick: () => impactAsync(ImpactFeedbackStyle.Medium),
};
