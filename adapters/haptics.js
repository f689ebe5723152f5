import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playPulse() {
  return impactAsync(ImpactFeedbackStyle.Light);
}
