import type { Notifications } from '../notifications.types';

export const phoneNotifications: Notifications = {};
