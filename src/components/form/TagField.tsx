import { type ReactNode, useState } from "react";

import { Chip } from "@/components/controls/Chip";
import { ChipRow } from "@/components/controls/ChipRow";
import { IconButton } from "@/components/controls/IconButton";
import { useTagSuggestions } from "@/hooks/book/use-tag-suggestions";
import { MAX_LABEL_LENGTH } from "@/models/fields";
import type { SuggestedTagKind } from "@/models/starter-tags";
import { deduplicateLabels, normalizeText } from "@/utils/text";

import { Field } from "./Field";
import { TextField } from "./TextField";

interface TagFieldProps {
    label: string;
    kind: SuggestedTagKind;
    value: string[];
    error?: string;
    onChange: (tags: string[]) => void;
}

const MAX_SUGGESTION_COUNT = 12;

/** Edits a list of tags, with suggestions. Text still in the input is already part of `value`, so Save keeps it. */
export function TagField({ label, kind, value, error, onChange }: TagFieldProps): ReactNode {
    const knownTags = useTagSuggestions(kind);
    const [input, setInput] = useState({ text: "", pendingTagCount: 0 });
    const confirmedTags = value.slice(0, value.length - input.pendingTagCount);
    const confirmedKeys = confirmedTags.map(normalizeText);
    const suggestions = knownTags
        .filter(
            (tag) =>
                normalizeText(tag).includes(normalizeText(input.text)) && !confirmedKeys.includes(normalizeText(tag)),
        )
        .slice(0, MAX_SUGGESTION_COUNT);

    function updateTags(nextConfirmedTags: string[], text: string): void {
        const typedTags = text
            .split(",")
            .map((part) => knownTags.find((tag) => normalizeText(tag) === normalizeText(part)) ?? part.trim())
            .filter(Boolean);
        const tags = [
            ...nextConfirmedTags,
            ...deduplicateLabels(typedTags).filter(
                (tag) => !nextConfirmedTags.map(normalizeText).includes(normalizeText(tag)),
            ),
        ];
        setInput({ text, pendingTagCount: tags.length - nextConfirmedTags.length });
        onChange(tags);
    }

    function removeTag(removedTag: string): void {
        const remainingTags = confirmedTags.filter((tag) => tag !== removedTag);
        updateTags(remainingTags, input.text);
    }

    return (
        <Field label={label} error={error}>
            {confirmedTags.length > 0 && (
                <ChipRow>
                    {confirmedTags.map((tag) => (
                        <Chip
                            key={tag}
                            label={tag}
                            accessibilityLabel={`Remove ${tag}`}
                            trailingIcon="close"
                            isSelected
                            onPress={() => removeTag(tag)}
                        />
                    ))}
                </ChipRow>
            )}
            <TextField
                label={`Add a ${kind}`}
                placeholder={`Add a ${kind}`}
                isLabelHidden
                autoCapitalize={kind === "genre" ? "words" : "none"}
                maxLength={MAX_LABEL_LENGTH}
                submitBehavior="submit"
                value={input.text}
                onChangeText={(text) => updateTags(confirmedTags, text)}
                onSubmitEditing={() => updateTags(value, "")}
                trailing={
                    input.pendingTagCount > 0 && (
                        <IconButton
                            icon="add"
                            color="accent"
                            label={`Add this ${kind}`}
                            onPress={() => updateTags(value, "")}
                        />
                    )
                }
            />
            <ChipRow isScrollable>
                {suggestions.map((tag) => (
                    <Chip
                        key={tag}
                        label={tag}
                        accessibilityLabel={`Add ${tag}`}
                        onPress={() => updateTags([...confirmedTags, tag], "")}
                    />
                ))}
            </ChipRow>
        </Field>
    );
}
