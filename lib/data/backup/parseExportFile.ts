import { EXPORT_FORMAT, EXPORT_VERSION, exportIdentitySchema } from "@/lib/contracts/exportFile";
import { isAttachmentPath, listAttachmentPaths } from "@/lib/domain/backup/attachmentPaths";

import {
  COLLECTION_NAMES,
  COLLECTIONS,
  type CollectionName,
  type CollectionRecords,
} from "../storage/registry";
import { BackupError } from "./backupErrors";
import { exportFileSchema, type ExportFile } from "./exportFile";

const BYTE_ORDER_MARK = /^\uFEFF/;
/** What UTF-8 decoding leaves of another encoding. At the very end, the file was cut off instead. */
const UNDECODED_CHARACTER = /[\uFFFD\0](?!$)/;

function parseJson(text: string): unknown {
  if (UNDECODED_CHARACTER.test(text)) {
    const isExport = text.replaceAll("\0", "").includes(EXPORT_FORMAT);
    throw new BackupError(isExport ? "encoding" : "foreign", "expectedEncoding=UTF-8");
  }
  try {
    return JSON.parse(text.replace(BYTE_ORDER_MARK, ""));
  } catch {
    throw new BackupError("damaged", "expectedSyntax=JSON");
  }
}

/** Storing two records with one key would silently drop one of them. */
function assertUniqueRecords<Name extends CollectionName>(
  name: Name,
  records: CollectionRecords[Name][],
): void {
  const recordKeys = new Set<string>();
  for (const [index, record] of records.entries()) {
    recordKeys.add(COLLECTIONS[name].getRecordKey(record));
    if (recordKeys.size <= index) throw new BackupError("invalidRecord", `data.${name}.${index}`);
  }
}

/** Throws a `BackupError` that names the cause unless all of `text` is a valid export. */
export function parseExportFile(text: string): ExportFile {
  const json = parseJson(text);
  const identity = exportIdentitySchema.safeParse(json);
  if (!identity.success) throw new BackupError("foreign", `expectedFormat=${EXPORT_FORMAT}`);
  const { version } = identity.data;
  if (typeof version === "number" && version > EXPORT_VERSION) {
    throw new BackupError("newerVersion", `version=${version}, maxVersion=${EXPORT_VERSION}`);
  }

  const result = exportFileSchema.safeParse(json);
  if (!result.success) {
    throw new BackupError("invalidRecord", result.error.issues[0]?.path.join(".") ?? "");
  }
  const { data } = result.data;
  for (const name of COLLECTION_NAMES) assertUniqueRecords(name, data[name]);
  const invalidPath = listAttachmentPaths(data).find((path) => !isAttachmentPath(path));
  if (invalidPath !== undefined) throw new BackupError("invalidRecord", invalidPath.slice(0, 80));
  return result.data;
}
