import type { LocalNotification, Notifier } from '../../src/services/notifications/notifier';

export interface FakeNotifier extends Notifier {
  notifications: LocalNotification[];
}

export function createFakeNotifier(): FakeNotifier {
  const notifications: LocalNotification[] = [];
  return { notifications, showNotification: async (notification) => void notifications.push(notification) };
}
