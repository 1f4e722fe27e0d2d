import { z } from "zod";

/** Like `z.compile`, but compiles `schema` at its first parse, so that loading the module costs nothing. */
export function compileSchemaLazily<Schema extends z.ZodType>(schema: Schema): z.ZodLazy<Schema> {
    return z.lazy(() => z.compile(schema));
}
