import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";

import type { BookDetail } from "@/models/book-detail";
import type { BookFormValues } from "@/models/book-form";
import { createBookFormSchema } from "@/models/book-form-validation";

/** Returns the form state for editing the book in `detail`, or for adding a book when `detail` is null. */
export function useBookForm(detail: BookDetail | null, defaultValues: BookFormValues): UseFormReturn<BookFormValues> {
    return useForm({ resolver: zodResolver(createBookFormSchema(detail)), defaultValues });
}
