import type { Book } from "@/models/book";
import { getTitleKey } from "@/models/duplicates";
import type { RecordByType, RecordType } from "@/models/records";
import { normalizeText } from "@/utils/text";

type DerivedColumns = Record<string, string>;

function deriveBookColumns({ title, authors, narrators, seriesName, isbn13 }: Book): DerivedColumns {
    const titleKey = getTitleKey(title);
    const firstAuthor = normalizeText(authors[0] ?? "");
    const surname = firstAuthor.slice(firstAuthor.lastIndexOf(" ") + 1);
    return {
        searchText: normalizeText([title, ...authors, ...narrators, seriesName, isbn13].join(" ")),
        titleKey,
        sortTitle: titleKey.replace(/^(the|an|a) /, ""),
        sortAuthor: `${surname} ${firstAuthor}`.trim(),
    };
}

const DERIVATIONS: { [Type in RecordType]?: (record: RecordByType[Type]) => DerivedColumns } = {
    book: deriveBookColumns,
    read: ({ review }) => ({ searchText: normalizeText(review ?? "") }),
    quote: ({ text, comment }) => ({ searchText: normalizeText(`${text} ${comment ?? ""}`) }),
    note: ({ text }) => ({ searchText: normalizeText(text) }),
};

/** Returns the search and sort columns that are stored beside `record`. */
export function deriveColumns<Type extends RecordType>(type: Type, record: RecordByType[Type]): DerivedColumns {
    return DERIVATIONS[type]?.(record) ?? {};
}
