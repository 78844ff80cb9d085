import Constants from 'expo-constants';

const DEVELOPMENT_SERVER_PORT = 8000;

/** A development build defaults to the computer that serves its bundle. A release build requires an HTTPS address. */
export function getServerUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (__DEV__) {
    const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
    return configuredUrl ?? `http://${hostname}:${DEVELOPMENT_SERVER_PORT}`;
  }
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must start with https://, found "${configuredUrl}"`);
  }
  return configuredUrl;
}
