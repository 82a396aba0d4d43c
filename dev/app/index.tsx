// `require` instead of `import`, because each half fails to load on the other's platform.
if (process.env.EXPO_OS === 'web') require('./registerBrowserApp');
else require('./phone/registerPhoneApp');
