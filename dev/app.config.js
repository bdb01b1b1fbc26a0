const { name, slug, scheme, version } = require('../app.json').expo;

const host = process.env.DEV_HOST ?? '127.0.0.1';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  extra: {
    apiUrl: `http://${host}:${process.env.API_PORT ?? 8000}`,
    providersUrl: `http://${host}:${process.env.PROVIDERS_PORT ?? 8001}`,
  },
};
