import type { Notifications } from '@/lib/device';

export const browserNotifications: Notifications = {};

export function NotificationsOverlay(): null {
  return null;
}
