import type { IconName } from "@/components/ui/Icon";
import type { ImportSource } from "@/importers/import-file";

interface SourceGuide {
    name: string;
    icon: IconName;
    /** What an import from this source brings. */
    contents: string;
    /** How to get the file. */
    steps: string[];
    /** What the reader would call one record of the file, in the singular and the plural. */
    rowNouns: [singular: string, plural: string];
}

export const SOURCE_GUIDES: Record<ImportSource, SourceGuide> = {
    goodreads: {
        name: "Goodreads",
        icon: "library-outline",
        contents: "Shelves, ratings, reviews and dates",
        steps: [
            "In a browser, sign in and open goodreads.com/review/import.",
            "Tap Export Library, then download the file when its link appears.",
            "Choose goodreads_library_export.csv below.",
        ],
        rowNouns: ["row", "rows"],
    },
    storygraph: {
        name: "StoryGraph",
        icon: "bar-chart-outline",
        contents: "Every dated read, moods, pace and tags",
        steps: [
            "In StoryGraph, open Manage Account. Under Manage Your Data, tap Export StoryGraph Library.",
            "Tap Generate export, then download it when it’s ready.",
            "Choose that CSV file below.",
        ],
        rowNouns: ["row", "rows"],
    },
    bookmory: {
        name: "Bookmory",
        icon: "calendar-outline",
        contents: "Daily logs, timers, notes and covers",
        steps: [
            "In Bookmory, open Export and choose Database, not Excel or CSV.",
            "Save it to your files, then choose Database.bookmory below.",
        ],
        rowNouns: ["entry", "entries"],
    },
    kindle: {
        name: "Kindle",
        icon: "chatbox-ellipses-outline",
        contents: "Highlights and notes",
        steps: [
            "Plug your Kindle into a computer and copy My Clippings.txt from its documents folder.",
            "Or, in the Kindle app, open a book’s notebook and export it.",
            "Send the file to this device and choose it below.",
        ],
        rowNouns: ["entry", "entries"],
    },
    audible: {
        name: "Audible",
        icon: "headset-outline",
        contents: "Audiobooks, narrators and runtimes",
        steps: [
            "Ask Amazon for your Audible data on its Request Your Data page, and find Library.csv in the download.",
            "Or export with Libation, OpenAudible, audible-cli or Audible Library Extractor.",
            "Choose the CSV, TSV or JSON file below.",
        ],
        rowNouns: ["row", "rows"],
    },
};
