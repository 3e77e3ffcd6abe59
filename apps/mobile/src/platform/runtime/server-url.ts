// The bundler refuses to build for a phone without this setting.
const configured: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

export const serverUrl: string = configured.replace(/\/+$/, '');
