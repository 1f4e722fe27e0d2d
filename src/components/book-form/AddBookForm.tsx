import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { replaceWithBook } from "@/components/add-book/add-book-navigation";
import { Button } from "@/components/controls/Button";
import { useDiscardGuard } from "@/components/sheet/use-discard-guard";
import { useOpenSheet } from "@/context/sheet-context";
import { useToday } from "@/context/today-context";
import { useBookForm } from "@/hooks/book-form/use-book-form";
import { useAddBook, useAddBookUnlessDuplicate } from "@/hooks/book-form/use-save-book";
import type { Book } from "@/models/book";
import { type NewBook, toBookFormValues, toNewBook } from "@/models/book-form";
import { playHaptic } from "@/services/haptics";
import { SPACING } from "@/styles/layout";

import { BookForm } from "./BookForm";
import { DuplicateSheet } from "./DuplicateSheet";

interface AddBookFormProps {
    initialFields: Partial<Book>;
    notice?: ReactNode;
    /** Called with the saved book after "Save and add another". */
    onAddAnother: (book: Book) => void;
}

const styles = StyleSheet.create({
    buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
    button: { flexGrow: 1, flexShrink: 1 },
});

/** Adds a book, starting from `initialFields`. Save replaces the whole Add Book stack with the book's screen. */
export function AddBookForm({ initialFields, notice, onAddAnother }: AddBookFormProps): ReactNode {
    const openSheet = useOpenSheet();
    const addBook = useAddBook();
    const addBookUnlessDuplicate = useAddBookUnlessDuplicate();
    const [isSaved, setIsSaved] = useState(false);
    const { control, handleSubmit, formState } = useBookForm(null, toBookFormValues(initialFields, useToday()));
    const { disableGuard } = useDiscardGuard(formState.isDirty);

    function openBook(book: Pick<Book, "id">): void {
        disableGuard();
        replaceWithBook(book);
    }

    function saveBook(newBook: NewBook, onSaved: (book: Book) => void): void {
        function handleSaved(book: Book): void {
            playHaptic();
            setIsSaved(true);
            disableGuard();
            onSaved(book);
        }

        addBookUnlessDuplicate.run(newBook, (result) => {
            if ("addedBook" in result) {
                handleSaved(result.addedBook);
                return;
            }
            openSheet(
                <DuplicateSheet
                    book={result.duplicate}
                    onOpen={() => openBook(result.duplicate)}
                    onAddAnyway={() => addBook.run(newBook, handleSaved)}
                />,
            );
        });
    }

    const submitAndOpen = handleSubmit((values) => saveBook(toNewBook(values), openBook));
    const submitAndContinue = handleSubmit((values) => saveBook(toNewBook(values), onAddAnother));

    function renderButtons(isStoringCover: boolean): ReactNode {
        const buttonProps = { isDisabled: isStoringCover || isSaved || addBook.isPending, style: styles.button };
        return (
            <View style={styles.buttons}>
                <Button
                    {...buttonProps}
                    variant="secondary"
                    label="Save and add another"
                    onPress={() => void submitAndContinue()}
                />
                <Button {...buttonProps} label="Save" onPress={() => void submitAndOpen()} />
            </View>
        );
    }

    return <BookForm control={control} detail={null} notice={notice} renderButtons={renderButtons} />;
}
