import type { BackupFiles } from "@/lib/ports/BackupFiles";

export class FakeBackupFiles implements BackupFiles {}
