import type { Scene } from "../Scene";

export const reminderScenes: Scene[] = [];
