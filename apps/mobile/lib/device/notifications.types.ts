/** `requestable`: not granted, and the system would still show its permission dialog. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface NotificationCategory {
  id: string;
  actions: { id: string; title: string }[];
}

export interface NotificationRequest {
  id: string;
  /** Epoch milliseconds. */
  fireAt: number;
  title: string;
  body: string;
  categoryId: string | null;
  /** Returned with a response. The system stores it unencrypted, so it holds ids only. */
  payload: string;
}

export interface NotificationResponse {
  notificationId: string;
  /** `null` for a tap on the notification itself. */
  actionId: string | null;
  payload: string;
}

export interface Notifications {
  /** Registers the Android channel and the action buttons. Repeat it to change their titles. */
  configure(channelName: string, categories: NotificationCategory[]): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listPendingIds(): Promise<string[]>;
  /** Replaces a pending notification with the same id. */
  schedule(request: NotificationRequest): Promise<void>;
  cancel(notificationId: string): Promise<void>;
  /** Removes a delivered notification. */
  dismiss(notificationId: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also delivers the response that launched the app. Returns the unsubscribe function. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
  /** `null` where exact delivery needs no permission of its own. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
