import type { Scene } from "../Scene";

export const clinicScenes: Scene[] = [];
