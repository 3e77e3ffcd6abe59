const configured: string | undefined = process.env.EXPO_PUBLIC_SERVER_URL;

if (!configured) {
  throw new Error('This build has no server. Set EXPO_PUBLIC_SERVER_URL and build it again.');
}

export const serverUrl: string = configured.replace(/\/+$/, '');
