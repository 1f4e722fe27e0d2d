import { type ReactNode, useState } from "react";
import { type Control, useController } from "react-hook-form";

import { NoticeCard } from "@/components/ui/NoticeCard";
import { Chip } from "@/components/controls/Chip";
import { ChipRow } from "@/components/controls/ChipRow";
import { IconButton } from "@/components/controls/IconButton";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import type { BookFormValues } from "@/models/book-form";
import { appendCoverLine, type CoverTextTarget } from "@/models/cover-text";

interface CoverTextPickerProps {
    control: Control<BookFormValues>;
    lines: string[];
    onClose: () => void;
}

const TARGET_OPTIONS = [
    { value: "title", label: "Into Title" },
    { value: "authors", label: "Into Authors" },
] as const;

/** Offers the `lines` recognized on a cover. Tapping one appends it to the title or the authors. */
export function CoverTextPicker({ control, lines, onClose }: CoverTextPickerProps): ReactNode {
    const [target, setTarget] = useState<CoverTextTarget>("title");
    const title = useController({ control, name: "title" });
    const authors = useController({ control, name: "authors" });
    const { value, onChange } = (target === "title" ? title : authors).field;
    const closeButton = <IconButton icon="close" color="textMuted" label="Hide the cover's text" onPress={onClose} />;

    if (lines.length === 0) {
        return (
            <NoticeCard
                icon="sunny-outline"
                title="No text found, try more light."
                message="The cover is set. Photograph it again, or type the details."
                trailing={closeButton}
            />
        );
    }
    return (
        <NoticeCard icon="text-outline" title="On the cover" message="Tap the lines in order." trailing={closeButton}>
            <SegmentedControl
                label="Where tapped lines go"
                options={TARGET_OPTIONS}
                value={target}
                onChange={setTarget}
            />
            <ChipRow>
                {lines.map((line) => (
                    <Chip
                        key={line}
                        icon="add"
                        label={line}
                        onPress={() => onChange(appendCoverLine(value, line, target))}
                    />
                ))}
            </ChipRow>
        </NoticeCard>
    );
}
