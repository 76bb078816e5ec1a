import type { Connectivity } from "@/lib/ports/Connectivity";

export class FakeConnectivity implements Connectivity {
  private isConnected = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  async isOnline(): Promise<boolean> {
    return this.isConnected;
  }

  addChangeListener(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    for (const listener of this.listeners) listener(isOnline);
  }
}
