// Tailwind looks for its configuration in the Expo root and ignores NativeWind's `configPath`.
module.exports = require('../tailwind.config');
