import { z } from "zod";

import { RECORD_TYPES } from "@/models/records";
import { settingsSchema } from "@/models/settings";

/** Increment this when an earlier release would lose or misread part of a backup. See docs/backup.md. */
export const BACKUP_SCHEMA_VERSION = 1;

export const BACKUP_FORMAT_NAME = "deckle-backup";
export const MANIFEST_ENTRY_NAME = "manifest.json";
export const SETTINGS_ENTRY_NAME = "settings.json";
export const CSV_ENTRY_NAME = "library.csv";

/** The manifest fields that every schema version has. */
export const manifestHeaderSchema = z.object({ format: z.literal(BACKUP_FORMAT_NAME), schemaVersion: z.int().min(1) });

export const manifestSchema = manifestHeaderSchema.extend({
    exportedAt: z.iso.datetime(),
    recordFiles: z.array(z.object({ name: z.string().max(100), type: z.enum(RECORD_TYPES), sha256: z.string() })),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** The only settings that a backup holds. Parsing drops all others. */
export const appearanceSchema = settingsSchema.pick({ theme: true, palette: true });

export type Appearance = z.infer<typeof appearanceSchema>;

/** Returns the SHA-256 of `bytes` in lowercase hexadecimal. */
export type ComputeSha256 = (bytes: Uint8Array) => Promise<string>;

/** Returns the name of the entry that holds the cover at `coverLocalPath`. */
export function getCoverEntryName(coverLocalPath: string): string {
    return `covers/${coverLocalPath}`;
}
