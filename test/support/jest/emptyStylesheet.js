// Metro compiles global.css for NativeWind. Tests assert on roles and text, so they need no styles.
module.exports = {};
