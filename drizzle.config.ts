import { defineConfig } from "drizzle-kit";

export default defineConfig({
    dialect: "sqlite",
    driver: "expo",
    schema: "./src/storage/schema",
    out: "./src/storage/migrations",
});
