import { z } from "zod";

/** A UUID in practice. The pattern keeps an imported id safe inside a key or a file name. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
export const localDateSchema = z.iso.date();
export const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const instantSchema = z.iso.datetime();
/** A file path relative to the document directory: one directory, then one file name. */
export const relativePathSchema = z.string().regex(/^[a-z]+\/[^/\\.][^/\\]*$/);
