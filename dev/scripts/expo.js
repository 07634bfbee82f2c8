// Nothing here needs Expo's online services, and its CLI fails without them unless it is told so.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

module.exports = { EXPO_ENVIRONMENT };
