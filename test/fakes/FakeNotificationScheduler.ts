import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
} from '../../src/device/notificationScheduler';

export class FakeNotificationScheduler implements NotificationScheduler {
  permission: NotificationPermission = 'undetermined';
  /** What the user answers to the system prompt, which shows only while `permission` is undetermined. */
  permissionAnswer: NotificationPermission = 'granted';
  permissionRequestCount = 0;
  /** Every notification that the system has shown, including those removed since. */
  readonly delivered: LocalNotification[] = [];

  private readonly pendingById = new Map<string, {notification: LocalNotification; clearTimer: () => void}>();
  private readonly displayedIds = new Set<string>();
  private readonly tapListeners = new Set<(id: string) => void>();
  private launchTapId: string | null = null;

  /** The notifications that wait for their date. */
  get scheduled(): LocalNotification[] {
    return [...this.pendingById.values()].map(({notification}) => notification);
  }

  /** With no subscriber, the tap is the one that starts the app. */
  tap(id: string) {
    this.displayedIds.delete(id);
    if (this.tapListeners.size === 0) this.launchTapId = id;
    this.tapListeners.forEach((onTap) => onTap(id));
  }

  getPermission() {
    return Promise.resolve(this.permission);
  }

  requestPermission() {
    this.permissionRequestCount += 1;
    if (this.permission === 'undetermined') this.permission = this.permissionAnswer;
    return this.getPermission();
  }

  schedule(notification: LocalNotification) {
    this.unschedule(notification.id);
    const delayMs = notification.date.getTime() - Date.now();
    if (delayMs > 0) {
      const timeout = setTimeout(() => this.deliver(notification), delayMs);
      // Under real timers, a pending notification must not keep the test process alive.
      (timeout as unknown as Partial<NodeJS.Timeout>).unref?.();
      this.pendingById.set(notification.id, {notification, clearTimer: () => clearTimeout(timeout)});
    }
    return Promise.resolve();
  }

  listIds() {
    return Promise.resolve([...new Set([...this.pendingById.keys(), ...this.displayedIds])]);
  }

  cancel(id: string) {
    this.unschedule(id);
    this.displayedIds.delete(id);
    return Promise.resolve();
  }

  subscribeToTaps(onTap: (id: string) => void) {
    this.tapListeners.add(onTap);
    const {launchTapId} = this;
    this.launchTapId = null;
    if (launchTapId !== null) onTap(launchTapId);
    return () => {
      this.tapListeners.delete(onTap);
    };
  }

  private unschedule(id: string) {
    this.pendingById.get(id)?.clearTimer();
    this.pendingById.delete(id);
  }

  private deliver(notification: LocalNotification) {
    this.pendingById.delete(notification.id);
    if (this.permission !== 'granted') return;
    this.delivered.push(notification);
    this.displayedIds.add(notification.id);
  }
}
