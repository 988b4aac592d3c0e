const { version } = require("../../package.json");

// Settings shows the version.
module.exports = ({ config }) => ({ ...config, version });
