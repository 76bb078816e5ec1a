/** `path` is relative to the document directory. The other app sees its file name. */
export type StoredFile = { path: string; mimeType: string };

export type MailMessage = { subject: string; body: string };

export type OpenResult = "opened" | "noViewer" | "fileMissing";
/** Android does not report whether the user completed a share or sent a message. */
export type ShareResult = "shared" | "fileMissing";
export type EmailResult = "composed" | "noMailApp" | "fileMissing";
/** `alreadyExists`: the directory has a file of that name, which is left as it is. */
export type SaveResult = "saved" | "cancelled" | "alreadyExists" | "fileMissing";

/**
 * Hands a stored file to another app. Each call resolves when the user is back in this one, and
 * rejects on an unexpected failure. A recipient may read the file after the call has resolved.
 */
export type FileSharing = {
  openFile(file: StoredFile): Promise<OpenResult>;
  shareFile(file: StoredFile): Promise<ShareResult>;
  emailFile(file: StoredFile, message: MailMessage): Promise<EmailResult>;
  /** Copies the file into a directory that the user picks. */
  saveFile(file: StoredFile): Promise<SaveResult>;
};
