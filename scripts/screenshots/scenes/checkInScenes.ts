import type { Scene } from "../Scene";

export const checkInScenes: Scene[] = [];
