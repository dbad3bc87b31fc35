import type { Push, PushMessage } from '@hemline/domain';

const listeners = new Set<(batchId: string) => void>();
const withdrawals = new Map<string, () => void>();

function cancel(batchId?: string): Promise<void> {
  for (const [id, withdraw] of withdrawals) if (id === (batchId ?? id)) withdraw();
  return Promise.resolve();
}

async function show(batchId: string, { title, body }: PushMessage): Promise<void> {
  await cancel(batchId);
  const notification = new Notification(title, { body, tag: batchId });
  notification.onclick = () => listeners.forEach(listener => listener(batchId));
  withdrawals.set(batchId, () => notification.close());
}

/** The browser's notifications. One that is scheduled lasts only as long as the page. */
export const devicePush: Push = {
  requestPermission: async () => (await Notification.requestPermission()) === 'granted',
  async scheduleLocal(batchId, message, at) {
    await cancel(batchId);
    const timer = setTimeout(() => void show(batchId, message), at - Date.now());
    withdrawals.set(batchId, () => clearTimeout(timer));
  },
  onReady: show,
  cancel,
  onOpened(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
