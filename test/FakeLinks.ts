import type { Links } from "@/lib/ports/Links";

export class FakeLinks implements Links {
  initialUrl: string | null = null;
  readonly openedUrls: string[] = [];
  appSettingsOpenCount = 0;
  private readonly listeners = new Set<(url: string) => void>();

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openAppSettings(): Promise<void> {
    this.appSettingsOpenCount += 1;
  }

  async consumeInitialUrl(): Promise<string | null> {
    const url = this.initialUrl;
    this.initialUrl = null;
    return url;
  }

  addUrlListener(listener: (url: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  deliverUrl(url: string): void {
    for (const listener of this.listeners) listener(url);
  }
}
