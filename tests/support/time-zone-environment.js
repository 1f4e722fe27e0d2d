const ReactNativeEnvironment = require("react-native/jest/react-native-env");

/**
 * Adds a global `setTimeZone(timeZone)`. A test's own `process.env` is a copy, so only an environment, which runs
 * outside the sandbox, can set the `TZ` that `Date` reads.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
    initialTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

    async setup() {
        await super.setup();
        this.global.setTimeZone = (timeZone) => {
            process.env.TZ = timeZone;
        };
    }

    async teardown() {
        process.env.TZ = this.initialTimeZone;
        await super.teardown();
    }
};
