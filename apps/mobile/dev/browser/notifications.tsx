import { useEffect, type ReactElement } from 'react';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { Button, Card, Column, IconButton, IconTile, Row, Text, Touchable } from '@/components/ui';
import type {
  NotificationCategory,
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
  Notifications,
} from '@/lib/device';

const POLL_INTERVAL_MS = 500;
/** Set this localStorage key to `denied` to preview a phone that refuses notifications. */
const PERMISSION_KEY = 'dev.notificationPermission';

interface NotificationCenter {
  categories: NotificationCategory[];
  pending: NotificationRequest[];
  delivered: NotificationRequest[];
}

const useNotificationCenter = create<NotificationCenter>()(
  persist((): NotificationCenter => ({ categories: [], pending: [], delivered: [] }), {
    name: 'dev.notifications',
  }),
);
const { getState, setState } = useNotificationCenter;
const responseListeners = new Set<(response: NotificationResponse) => void>();

function omitRequest(requests: NotificationRequest[], id: string): NotificationRequest[] {
  return requests.filter((request) => request.id !== id);
}

function readPermission(): NotificationPermission {
  return (localStorage.getItem(PERMISSION_KEY) as NotificationPermission | null) ?? 'requestable';
}

export const browserNotifications: Notifications = {
  configure: async (_channelName, categories) => void setState({ categories }),
  getPermission: async () => readPermission(),
  async requestPermission() {
    if (readPermission() === 'requestable') localStorage.setItem(PERMISSION_KEY, 'granted');
    return readPermission();
  },
  listPendingIds: async () => getState().pending.map(({ id }) => id),
  schedule: async (request) =>
    void setState({ pending: [...omitRequest(getState().pending, request.id), request] }),
  cancel: async (id) => void setState({ pending: omitRequest(getState().pending, id) }),
  dismissAll: async () => void setState({ delivered: [] }),
  dismiss: async (id) => void setState({ delivered: omitRequest(getState().delivered, id) }),
  subscribeToResponses(listener) {
    responseListeners.add(listener);
    return () => responseListeners.delete(listener);
  },
  openExactAlarmSettings: null,
};

function deliverDueRequests(): void {
  const dueRequests = getState()
    .pending.filter(({ fireAt }) => fireAt <= Date.now())
    .sort((first, second) => first.fireAt - second.fireAt);
  for (const request of dueRequests) {
    setState(({ pending, delivered }) => ({
      pending: omitRequest(pending, request.id),
      delivered: [request, ...omitRequest(delivered, request.id)],
    }));
  }
}

function sendResponse({ id, payload }: NotificationRequest, actionId: string | null): void {
  responseListeners.forEach((listener) => listener({ notificationId: id, actionId, payload }));
}

/** Shows the newest delivered notification, as a phone's banner does. */
export function NotificationsOverlay(): ReactElement | null {
  const { categories, delivered } = useNotificationCenter();
  useEffect(() => {
    const timer = setInterval(deliverDueRequests, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const [request] = delivered;
  if (!request) return null;
  const actions = categories.find(({ id }) => id === request.categoryId)?.actions ?? [];
  return (
    <Card
      role="alertdialog"
      aria-label="Notification"
      style={{ position: 'absolute', top: 8, left: 8, right: 8, boxShadow: '0 8px 32px #0006' }}
    >
      <Row>
        <Touchable onPress={() => sendResponse(request, null)} style={{ flex: 1 }}>
          <Row>
            <IconTile name="notifications" />
            <Column isFlexible>
              <Text variant="rowTitle">{request.title}</Text>
              <Text>{request.body}</Text>
            </Column>
          </Row>
        </Touchable>
        <IconButton
          icon="close"
          label="Dismiss"
          onPress={() => void browserNotifications.dismiss(request.id)}
        />
      </Row>
      {actions.length > 0 && (
        <Row isWrapping gap={8}>
          {actions.map(({ id, title }) => (
            <Button
              key={id}
              variant="secondary"
              size="compact"
              label={title}
              onPress={() => sendResponse(request, id)}
              style={{ flexGrow: 1 }}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
