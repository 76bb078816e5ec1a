import type {
  EmailResult,
  FileSharing,
  MailMessage,
  OpenResult,
  SaveResult,
  ShareResult,
  StoredFile,
} from "@/lib/ports/FileSharing";

/** Records each call, and answers it with the result that the test has set. */
export class FakeFileSharing implements FileSharing {
  openResult: OpenResult = "opened";
  shareResult: ShareResult = "shared";
  emailResult: EmailResult = "composed";
  saveResult: SaveResult = "saved";
  readonly openedFiles: StoredFile[] = [];
  readonly sharedFiles: StoredFile[] = [];
  readonly emailedFiles: (StoredFile & MailMessage)[] = [];
  readonly savedFiles: StoredFile[] = [];

  async openFile(file: StoredFile): Promise<OpenResult> {
    this.openedFiles.push(file);
    return this.openResult;
  }

  async shareFile(file: StoredFile): Promise<ShareResult> {
    this.sharedFiles.push(file);
    return this.shareResult;
  }

  async emailFile(file: StoredFile, message: MailMessage): Promise<EmailResult> {
    this.emailedFiles.push({ ...file, ...message });
    return this.emailResult;
  }

  async saveFile(file: StoredFile): Promise<SaveResult> {
    this.savedFiles.push(file);
    return this.saveResult;
  }
}
