import type { MediaPicker } from "@/lib/ports/MediaPicker";

export class FakeMediaPicker implements MediaPicker {}
