import type { BookSource } from "@/services/book-source";

// SLOT
export function createDevBookSource(bundledSource: BookSource): BookSource {
    return bundledSource;
}
