const configured: string | undefined = process.env.EXPO_PUBLIC_SERVER_URL;

export const serverUrl: string = configured?.replace(/\/+$/, '') || window.location.origin;
