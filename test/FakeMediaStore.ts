import type { MediaStore } from "@/lib/ports/MediaStore";

export class FakeMediaStore implements MediaStore {}
