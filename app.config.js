const { createAppConfig } = require("./scripts/create-app-config");

module.exports = createAppConfig({ repositoryRoot: ".", variant: process.env.APP_VARIANT ?? "production" });
