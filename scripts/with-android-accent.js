const { AndroidConfig, withAndroidColors, withAndroidColorsNight, withAndroidStyles } = require("expo/config-plugins");

function createColorAction(value) {
    return (config) => {
        config.modResults = AndroidConfig.Colors.assignColorValue(config.modResults, { name: "colorAccent", value });
        return config;
    };
}

function assignThemeAccent(config) {
    config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
        add: true,
        parent: AndroidConfig.Styles.getAppThemeGroup(),
        name: "colorAccent",
        value: "@color/colorAccent",
    });
    return config;
}

/** A config plugin that colors Android's date and time dialogs with `light` and `dark`, in place of AppCompat's teal. */
function withAndroidAccent(config, { light, dark }) {
    const dayConfig = withAndroidColors(config, createColorAction(light));
    const nightConfig = withAndroidColorsNight(dayConfig, createColorAction(dark));
    return withAndroidStyles(nightConfig, assignThemeAccent);
}

module.exports = withAndroidAccent;
