const { createMetroConfig } = require("../scripts/create-metro-config");

module.exports = createMetroConfig(__dirname);
module.exports.watchFolders = [require("node:path").resolve(__dirname, "..")];
