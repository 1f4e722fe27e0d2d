import { type ReactNode, useState } from "react";

import { Chip } from "@/components/controls/Chip";
import { ChipRow } from "@/components/controls/ChipRow";
import { SearchField } from "@/components/form/SearchField";
import { AppText } from "@/components/ui/AppText";
import { type FilterOption, formatFilterValue } from "@/models/shelf-filters";
import type { FilterKind } from "@/models/shelf-query";
import { formatCount, formatNumber } from "@/utils/number-format";
import { normalizeText } from "@/utils/text";

interface FilterOptionsProps {
    kind: FilterKind;
    options: FilterOption[];
    values: string[];
    onToggle: (value: string) => void;
}

type OptionChipProps = Pick<FilterOptionsProps, "kind" | "onToggle"> & { option: FilterOption; isSelected: boolean };

const MAX_CHIP_COUNT = 24;

function OptionChip({ kind, option, isSelected, onToggle }: OptionChipProps): ReactNode {
    const label = formatFilterValue(kind, option.value);
    return (
        <Chip
            role="checkbox"
            label={`${label} · ${formatNumber(option.bookCount)}`}
            accessibilityLabel={`${label}, ${formatCount(option.bookCount, "book")}`}
            isSelected={isSelected}
            onPress={() => onToggle(option.value)}
        />
    );
}

/** A filter's options as chips with their counts. Beyond 24 options, a search field reaches the rest. */
export function FilterOptions({ kind, options, values, onToggle }: FilterOptionsProps): ReactNode {
    const [searchText, setSearchText] = useState("");
    const searchKey = normalizeText(searchText);
    const matchingOptions = options.filter(({ value }) => normalizeText(value).includes(searchKey));
    const ruleText =
        kind === "trope" ? "Shows books with every trope you choose." : `Shows books with any ${kind} you choose.`;

    return (
        <>
            {options.length > MAX_CHIP_COUNT && (
                <SearchField
                    label={`Search ${formatCount(options.length, kind)}`}
                    value={searchText}
                    onChangeText={setSearchText}
                />
            )}
            <AppText variant="secondary" color="textMuted">
                {matchingOptions.length > 0 ? ruleText : `No ${kind} here matches. Try another word.`}
            </AppText>
            <ChipRow>
                {matchingOptions.slice(0, MAX_CHIP_COUNT).map((option) => (
                    <OptionChip
                        key={option.value}
                        kind={kind}
                        option={option}
                        isSelected={values.includes(option.value)}
                        onToggle={onToggle}
                    />
                ))}
            </ChipRow>
        </>
    );
}
