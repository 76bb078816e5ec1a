import type { File } from "expo-file-system";

/** `File.delete` throws when the file does not exist. */
export function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

/** `File.copy` writes in place, so a full disk would leave a truncated `target`. */
export async function copyFile(source: File, target: File): Promise<void> {
  target.parentDirectory.create({ idempotent: true, intermediates: true });
  try {
    await source.copy(target);
  } catch (error) {
    deleteIfPresent(target);
    throw error;
  }
}
