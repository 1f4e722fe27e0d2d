import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Controller, type Resolver, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { FormTextField } from "@/components/form/FormTextField";
import { TagField } from "@/components/form/TagField";
import { useDiscardGuard } from "@/components/sheet/use-discard-guard";
import { FormBody } from "@/components/ui/FormBody";
import { navigateBack } from "@/components/ui/navigate-back";
import { useShowToast } from "@/context/toast-context";
import { useSaveReaderProfile } from "@/hooks/reader-card/use-reader-card";
import { MAX_CARD_TAG_COUNT } from "@/models/reader-card";
import { type ReaderProfile, readerProfileSchema } from "@/models/reader-profile";
import { playHaptic } from "@/services/haptics";
import { SPACING } from "@/styles/layout";

import { CoverSlotsField } from "./CoverSlotsField";

const TAG_FIELDS = [
    { name: "genres", kind: "genre", label: "Favorite genres" },
    { name: "moods", kind: "mood", label: "Reading moods" },
] as const;

const styles = StyleSheet.create({ buttons: { flexDirection: "row", gap: SPACING.sm }, button: { flex: 1 } });

/** Edits the Reader Card. Share saves it first. */
export function ReaderCardForm({ profile }: { profile: ReaderProfile }): ReactNode {
    const showToast = useShowToast();
    const saveProfile = useSaveReaderProfile();
    const { control, handleSubmit, reset, formState } = useForm<ReaderProfile>({
        // The schema's defaults make its input fields optional, but `defaultValues` supplies every one.
        resolver: zodResolver(readerProfileSchema) as Resolver<ReaderProfile>,
        defaultValues: profile,
        mode: "onChange",
    });
    const { isDirty } = formState;
    const { disableGuard } = useDiscardGuard(isDirty);

    function saveChanges(values: ReaderProfile, onSaved: () => void): void {
        // An unedited card is not written, because its newer `updatedAt` would replace another device's card.
        if (!isDirty) {
            onSaved();
            return;
        }
        saveProfile.run(values, () => {
            playHaptic();
            reset(values);
            onSaved();
        });
    }

    function submitForm(onSaved: () => void): void {
        void handleSubmit(
            (values) => saveChanges(values, onSaved),
            () => showToast({ message: "Check the marked fields." }),
        )();
    }

    function closeEditor(): void {
        disableGuard();
        navigateBack();
    }

    const footer = (
        <View style={styles.buttons}>
            <Button label="Save" variant="secondary" style={styles.button} onPress={() => submitForm(closeEditor)} />
            <Button
                label="Share"
                icon="share-outline"
                style={styles.button}
                onPress={() => submitForm(() => router.navigate("/share?card=reader"))}
            />
        </View>
    );

    return (
        <FormBody footer={footer}>
            <Controller
                control={control}
                name="coverBookIds"
                render={({ field }) => <CoverSlotsField value={field.value} onChange={field.onChange} />}
            />
            <FormTextField
                control={control}
                name="handle"
                label="Name or handle"
                placeholder="@yourhandle"
                hint="It signs every card you share."
                autoCapitalize="none"
                autoCorrect={false}
            />
            {TAG_FIELDS.map(({ name, kind, label }) => (
                <Controller
                    key={name}
                    control={control}
                    name={name}
                    render={({ field, fieldState }) => (
                        <TagField
                            label={`${label} · ${field.value.length} of ${MAX_CARD_TAG_COUNT}`}
                            kind={kind}
                            value={field.value}
                            error={fieldState.error?.message}
                            onChange={field.onChange}
                        />
                    )}
                />
            ))}
        </FormBody>
    );
}
