import type { Scene } from "../Scene";

export const privacyScenes: Scene[] = [];
