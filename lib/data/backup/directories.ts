/** Finished exports and backups, kept while another app may still be reading them. */
export const EXPORT_DIRECTORY = "exports";
/** Recovery snapshots, and the journal of a restore. */
export const RECOVERY_DIRECTORY = "recovery";
/** Files that are being written or inspected. Each start of the app removes it. */
export const STAGING_DIRECTORY = "staging";
