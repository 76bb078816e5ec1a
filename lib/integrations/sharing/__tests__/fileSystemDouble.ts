import { basename } from "node:path/posix";

import { disk, File as LocalFile } from "../../media/__tests__/fileSystemDouble";

export { disk, Paths, resetDisk } from "../../media/__tests__/fileSystemDouble";

export const Directory = { pickDirectoryAsync: jest.fn<Promise<{ uri: string }>, []>() };

/** An error as an Expo module rejects with it. */
export function createCodedError(code: string, message = code) {
  return Object.assign(new Error(message), { code });
}

/** Adds content URIs, moves, and copies into a picked directory. */
export class File extends LocalFile {
  get contentUri() {
    return this.uri.replace("file:///app/files/", "content://app.ebbline/expo_files/");
  }

  override async copy(target: LocalFile | { uri: string }, { overwrite = false } = {}) {
    if (target instanceof LocalFile) return super.copy(target);
    const uri = `${target.uri}/${basename(this.uri)}`;
    if (disk.files.has(uri) && !overwrite) throw createCodedError("ERR_DESTINATION_ALREADY_EXISTS");
    if (disk.isFull) throw createCodedError("ERR_UNEXPECTED", "ENOSPC");
    disk.files.set(uri, await this.bytes());
  }

  async move(target: LocalFile, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw createCodedError("ERR_DESTINATION_ALREADY_EXISTS");
    if (disk.isFull) throw createCodedError("ERR_UNEXPECTED", "ENOSPC");
    await super.copy(target);
    this.delete();
  }
}
