/** Empty in the browser build, which calls the origin that served it. */
export const API_URL: string = process.env.EXPO_PUBLIC_API_URL ?? '';
