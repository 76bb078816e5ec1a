import type { AppLifecycle } from "@/lib/ports/AppLifecycle";

export class FakeAppLifecycle implements AppLifecycle {
  runPeriodicTask: () => Promise<void> = () => Promise.reject(new Error("No task is defined"));
  private readonly listeners = new Set<() => void>();

  addForegroundListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  definePeriodicTask(task: () => Promise<void>): void {
    this.runPeriodicTask = task;
  }

  async schedulePeriodicTask(): Promise<void> {}

  hideSplashScreen(): void {}

  enterForeground(): void {
    for (const listener of this.listeners) listener();
  }
}
