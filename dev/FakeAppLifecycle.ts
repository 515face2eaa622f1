import { createEmitter } from '@/lib/createEmitter';
import type { AppLifecycle } from '@/services/AppLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  private isInForeground = true;
  private readonly foregroundEmitter = createEmitter<boolean>();
  private readonly backPressEmitter = createEmitter();

  readonly onForegroundChange = this.foregroundEmitter.subscribe;
  readonly onBackPress = this.backPressEmitter.subscribe;
  /** Notifies the listeners only; it does not navigate. */
  readonly emitBackPress = this.backPressEmitter.emit;

  isForeground(): boolean {
    return this.isInForeground;
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isInForeground) return;
    this.isInForeground = isForeground;
    this.foregroundEmitter.emit(isForeground);
  }
}
