import type { Scene } from "../Scene";

export const trendScenes: Scene[] = [];
