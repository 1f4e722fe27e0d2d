import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { EntryEditor } from "@/components/journal/EntryEditor";
import { QuoteCapture } from "@/components/quote-capture/QuoteCapture";
import { useQuoteCapture } from "@/hooks/quote-capture/use-quote-capture";
import { joinLines } from "@/models/recognized-lines";
import { IS_TEXT_RECOGNITION_AVAILABLE } from "@/services/text-recognizer";

const UNAVAILABLE_NOTICE = "Scanning a page works in the phone app. Here, type or paste the quote.";

export default function CaptureScreen(): ReactNode {
    const { bookId } = useLocalSearchParams<{ bookId?: string }>();
    const capture = useQuoteCapture();

    if (capture.step.name !== "editor") {
        return <QuoteCapture capture={capture} />;
    }
    return (
        <EntryEditor
            target={{ kind: "quote", bookId, capturedText: joinLines(capture.keptLines) }}
            notice={IS_TEXT_RECOGNITION_AVAILABLE ? undefined : UNAVAILABLE_NOTICE}
        />
    );
}
