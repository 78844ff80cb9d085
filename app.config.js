/** Adds one check to app.json: a release build without an HTTPS server address fails here, not at its first start. */
module.exports = ({ config }) => {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (process.env.NODE_ENV === 'production' && !serverUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must start with https://, found "${serverUrl}"`);
  }
  return config;
};
