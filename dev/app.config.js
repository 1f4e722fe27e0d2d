const { createAppConfig } = require("../scripts/create-app-config");

module.exports = createAppConfig({ repositoryRoot: "..", variant: "development" });
