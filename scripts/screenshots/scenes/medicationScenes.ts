import type { Scene } from "../Scene";

export const medicationScenes: Scene[] = [];
