import { z } from "zod";

import { timestampSchema } from "./fields";

const THEME_MODES = ["system", "light", "dark"] as const;
export const PALETTE_NAMES = ["parchment", "midnight", "evergreen", "terracotta", "plum"] as const;

export type ThemeMode = (typeof THEME_MODES)[number];
export type PaletteName = (typeof PALETTE_NAMES)[number];

export const PALETTE_LABELS: Record<PaletteName, string> = {
    parchment: "Parchment",
    midnight: "Midnight",
    evergreen: "Evergreen",
    terracotta: "Terracotta",
    plum: "Plum",
};

/** A missing or invalid field takes its default and leaves the other fields as they are. */
export const settingsSchema = z.object({
    isOnboarded: z.boolean().catch(false),
    storageMode: z.enum(["device", "account"]).catch("device"),
    /** Onboarding's "Backup file" choice: Device mode with a reminder to export. */
    isBackupReminderEnabled: z.boolean().catch(false),
    theme: z.enum(THEME_MODES).catch("system"),
    palette: z.enum(PALETTE_NAMES).catch("parchment"),
    supporter: z.boolean().catch(false),
    lastBackupAt: timestampSchema.nullable().catch(null),
    lastSyncAt: timestampSchema.nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;
