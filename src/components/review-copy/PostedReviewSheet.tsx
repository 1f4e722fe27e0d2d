import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { Controller, useController, useForm } from "react-hook-form";

import { Button } from "@/components/controls/Button";
import { Chip } from "@/components/controls/Chip";
import { ChipRow } from "@/components/controls/ChipRow";
import { DateField } from "@/components/date/DateField";
import { Field } from "@/components/form/Field";
import { FormTextField } from "@/components/form/FormTextField";
import { FormSheet } from "@/components/sheet/FormSheet";
import { useCloseSheet } from "@/context/sheet-context";
import { useToday } from "@/context/today-context";
import { useReviewCopies, useUpdateReviewCopy } from "@/hooks/review-copy/use-review-copies";
import type { ReviewCopy } from "@/models/review-copy";
import { postedReviewFormSchema } from "@/models/review-copy-form";
import { deduplicateLabels } from "@/utils/text";
import { toggleItem } from "@/utils/toggle-item";

const COMMON_SITES = ["Goodreads", "StoryGraph", "NetGalley", "Amazon", "Instagram", "TikTok", "Blog"];

/** Records when and where the review of `reviewCopy` was posted. */
export function PostedReviewSheet({ reviewCopy }: { reviewCopy: ReviewCopy }): ReactNode {
    const today = useToday();
    const closeSheet = useCloseSheet();
    const updateReviewCopy = useUpdateReviewCopy();
    const usedSites = useReviewCopies().data?.flatMap((copy) => copy.reviewCopy.postedWhere) ?? [];
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(postedReviewFormSchema),
        defaultValues: { postedAt: reviewCopy.postedAt ?? today, sites: reviewCopy.postedWhere, otherSite: "" },
    });
    const { value: selectedSites, onChange: setSelectedSites } = useController({ control, name: "sites" }).field;

    const submitForm = handleSubmit(({ postedAt, sites, otherSite }) => {
        const postedWhere = deduplicateLabels([...sites, otherSite].filter(Boolean));
        updateReviewCopy.run({ id: reviewCopy.id, state: "posted", postedAt, postedWhere }, closeSheet);
    });

    return (
        <FormSheet
            title="Review posted"
            hasUnsavedInput={formState.isDirty}
            footer={<Button label="Save" onPress={() => void submitForm()} />}
        >
            <Field label="Where">
                <ChipRow>
                    {deduplicateLabels([...reviewCopy.postedWhere, ...COMMON_SITES, ...usedSites]).map((site) => (
                        <Chip
                            key={site}
                            role="checkbox"
                            label={site}
                            isSelected={selectedSites.includes(site)}
                            onPress={() => setSelectedSites(toggleItem(selectedSites, site))}
                        />
                    ))}
                </ChipRow>
                <FormTextField
                    control={control}
                    name="otherSite"
                    label="Somewhere else"
                    placeholder="Somewhere else"
                    isLabelHidden
                />
            </Field>
            <Controller
                control={control}
                name="postedAt"
                render={({ field }) => (
                    <DateField label="When" value={field.value} maxDate={today} onChange={field.onChange} />
                )}
            />
        </FormSheet>
    );
}
