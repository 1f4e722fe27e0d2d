import { router } from "expo-router";

import { useLibrary } from "@/context/library-context";
import { useShowToast } from "@/context/toast-context";
import { useAction } from "@/hooks/library/use-action";
import { listMatchCandidates } from "@/storage/library-match-storage";

/** Returns the scanner's function that opens the library's book with `isbn13`, or else the form that adds it. */
export function useOpenIsbn(): (isbn13: string) => void {
    const { database } = useLibrary();
    const showToast = useShowToast();
    const listBooksByIsbn = useAction(
        (isbn13: string) => listMatchCandidates(database.connection, [{ isbn13 }]),
        "Couldn't check your library. Try again.",
    );

    return (isbn13) =>
        listBooksByIsbn.run(isbn13, ([book]) => {
            if (book) {
                showToast({ message: "Already in your library" });
                router.navigate(`/book/${book.id}`);
            } else {
                router.navigate({ pathname: "/add/manual", params: { isbn: isbn13, origin: "scan" } });
            }
        });
}
