import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";

import type { BookDetail } from "@/models/book-detail";
import { createReadFormSchema, type ReadFormValues } from "@/models/read-form";

/** Returns the form state for starting, finishing or editing a Read of the book in `detail`. */
export function useReadForm(detail: BookDetail, defaultValues: ReadFormValues): UseFormReturn<ReadFormValues> {
    return useForm({ resolver: zodResolver(createReadFormSchema(detail)), defaultValues });
}
