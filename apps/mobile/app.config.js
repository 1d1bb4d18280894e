const { withDangerousMod } = require('expo/config-plugins');

function checkApiUrl(config) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received ${apiUrl}`);
  }
  return config;
}

// Extends app.json. These mods run in `expo prebuild`, and not in `expo export` or `expo config`.
module.exports = ({ config }) =>
  withDangerousMod(withDangerousMod(config, ['ios', checkApiUrl]), ['android', checkApiUrl]);
