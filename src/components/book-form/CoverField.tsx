import type { ReactNode } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { ActivityIndicator, Platform, StyleSheet, View } from "react-native";

import { NoticeCard } from "@/components/ui/NoticeCard";
import { OpenSettingsButton } from "@/components/controls/OpenSettingsButton";
import { TextButton } from "@/components/controls/TextButton";
import { BookCover } from "@/components/cover/BookCover";
import { Icon } from "@/components/ui/Icon";
import { useTheme } from "@/context/theme-context";
import { useDebouncedValue } from "@/hooks/add-book/use-debounced-value";
import type { CoverPicker } from "@/hooks/book-form/use-cover-picker";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { type BookFormValues, parseNames } from "@/models/book-form";
import { applyOpacity } from "@/styles/colors";
import { COVER_ASPECT_RATIO } from "@/styles/cover-design";
import { SPACING } from "@/styles/layout";

import { CoverTextPicker } from "./CoverTextPicker";

const COVER_WIDTH = 88;
// A generated cover's colors follow its text, so without a delay it would flash on every keystroke.
const PREVIEW_DELAY_MS = 500;

const useStyles = createStylesHook((colors) => ({
    row: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
    frame: {
        width: COVER_WIDTH,
        aspectRatio: COVER_ASPECT_RATIO,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: SPACING.xs,
        backgroundColor: colors.surfaceMuted,
    },
    spinner: { ...StyleSheet.absoluteFillObject, backgroundColor: applyOpacity(colors.background, 0.7) },
    actions: { flex: 1, alignItems: "flex-start" },
}));

/** The cover's preview, the actions that change it, and the text recognized on it. */
export function CoverField({ control, picker }: { control: Control<BookFormValues>; picker: CoverPicker }): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const { value: cover, onChange: setCover } = useController({ control, name: "cover" }).field;
    const title = useDebouncedValue(useWatch({ control, name: "title" }).trim(), PREVIEW_DELAY_MS);
    const authors = useDebouncedValue(useWatch({ control, name: "authors" }), PREVIEW_DELAY_MS);
    const { pickCover, isPending, isCameraDenied, lines, clearLines } = picker;

    return (
        <>
            <View style={styles.row}>
                <View style={styles.frame}>
                    {title === "" && cover.coverLocalPath === null ? (
                        <Icon name="book-outline" size={30} color="textMuted" />
                    ) : (
                        <BookCover book={{ ...cover, title, authors: parseNames(authors) }} width={COVER_WIDTH} />
                    )}
                    {isPending && (
                        <ActivityIndicator
                            aria-label="Preparing the cover"
                            color={colors.accent}
                            style={styles.spinner}
                        />
                    )}
                </View>
                <View style={styles.actions}>
                    {Platform.OS !== "web" && (
                        <TextButton
                            icon="camera-outline"
                            label="Photograph the cover"
                            onPress={() => pickCover("camera")}
                        />
                    )}
                    <TextButton
                        icon="image-outline"
                        label={Platform.OS === "web" ? "Choose a cover image" : "Choose from Photos"}
                        onPress={() => pickCover("library")}
                    />
                    {cover.coverLocalPath !== null && (
                        <TextButton
                            icon="trash-outline"
                            label="Remove cover"
                            onPress={() => setCover({ coverHash: null, coverLocalPath: null })}
                        />
                    )}
                </View>
            </View>
            {isCameraDenied && (
                <NoticeCard
                    icon="camera-outline"
                    title="Camera access is off"
                    message="Allow it in Settings, or choose a picture from Photos."
                >
                    <OpenSettingsButton />
                </NoticeCard>
            )}
            {lines && <CoverTextPicker control={control} lines={lines} onClose={clearLines} />}
        </>
    );
}
