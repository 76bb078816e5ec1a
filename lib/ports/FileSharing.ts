export type FileSharing = object;
