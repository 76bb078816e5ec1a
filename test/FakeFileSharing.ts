import type { FileSharing } from "@/lib/ports/FileSharing";

export class FakeFileSharing implements FileSharing {}
