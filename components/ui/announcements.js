import { AccessibilityInfo } from 'react-native';

export function announceMessage(message) {
  AccessibilityInfo.announceForAccessibility(message);
}
