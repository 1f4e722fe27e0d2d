module.exports = {
    presets: ["babel-preset-expo"],
    // Drizzle's migrations are .sql files that ship inside the bundle.
    plugins: [["inline-import", { extensions: [".sql"] }]],
};
