import type {ScreenWakeLock} from '../../src/device/screenWakeLock';

export class FakeScreenWakeLock implements ScreenWakeLock {
  isHeld = false;

  acquire() {
    this.isHeld = true;
    return Promise.resolve();
  }

  release() {
    this.isHeld = false;
    return Promise.resolve();
  }
}
