import type { Push, PushMessage } from '@hemline/domain';
import notifee, {
  AuthorizationStatus,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';

// Notifee wants a handler. A tap in the background opens the app, which then shows the batch.
notifee.onBackgroundEvent(() => Promise.resolve());

async function compose(id: string, { title, body, channel }: PushMessage): Promise<Notification> {
  const channelId = await notifee.createChannel({ id: 'batch', name: channel });
  const android = { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } };
  return { id, title, body, android };
}

/** The phone's own notifications, which need no push service. */
export const devicePush: Push = {
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },
  async scheduleLocal(batchId, message, timestamp) {
    const trigger = { type: TriggerType.TIMESTAMP, timestamp } as const;
    await notifee.createTriggerNotification(await compose(batchId, message), trigger);
  },
  async onReady(batchId, message) {
    await notifee.cancelTriggerNotification(batchId);
    await notifee.displayNotification(await compose(batchId, message));
  },
  cancel: batchId =>
    batchId ? notifee.cancelNotification(batchId) : notifee.cancelAllNotifications(),
  onOpened: listener =>
    notifee.onForegroundEvent(({ type, detail }) => {
      if (type === EventType.PRESS && detail.notification?.id) listener(detail.notification.id);
    }),
};
