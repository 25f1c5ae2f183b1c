import { AccessibilityInfo } from 'react-native';

/** react-native-web lacks `sendAccessibilityEvent`, and a page cannot move a screen reader's focus. */
export function installAccessibilityStandIn(): void {
  AccessibilityInfo.sendAccessibilityEvent = () => undefined;
}
