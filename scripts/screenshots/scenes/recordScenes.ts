import type { Scene } from "../Scene";

export const recordScenes: Scene[] = [];
