import * as Haptics from 'expo-haptics';

export function hapticTick(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => {});
}
