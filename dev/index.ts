// A browser gets the preview and its stand-ins. A phone's development build runs the production
// entry. Each branch throws on the other platform, and `import()` would register the app too late.
/* eslint-disable @typescript-eslint/no-require-imports */
if (process.env.EXPO_OS === 'web') require('./registerPreview');
else require('../index');
