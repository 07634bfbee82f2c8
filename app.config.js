const { readdirSync } = require('node:fs');
const path = require('node:path');

const LANGUAGE_DIRECTORY = path.join(__dirname, 'src/i18n/languages');

function readPermissionStrings(language) {
  return require(path.join(LANGUAGE_DIRECTORY, `${language}.json`)).permissionStrings;
}

/** Adds the supported languages and their permission strings to app.json. */
module.exports = function buildAppConfig({ config }) {
  const languages = readdirSync(LANGUAGE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => path.basename(fileName, '.json'));
  const defaultStrings = readPermissionStrings('en');

  return {
    ...config,
    locales: Object.fromEntries(
      languages.map((language) => [language, { ios: readPermissionStrings(language) }]),
    ),
    plugins: [
      ...config.plugins,
      // supportsRTL stays unset: it would override the user's language with the phone's direction.
      ['expo-localization', { supportedLocales: languages }],
      [
        'expo-image-picker',
        {
          cameraPermission: defaultStrings.NSCameraUsageDescription,
          photosPermission: defaultStrings.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
    ],
  };
};
