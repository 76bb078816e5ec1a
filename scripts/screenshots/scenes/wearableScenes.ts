import type { Scene } from "../Scene";

export const wearableScenes: Scene[] = [];
