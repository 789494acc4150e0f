export const DEFAULT_API_PORT = 3000;
export const DEFAULT_METRO_PORT = 8081;
export const DEFAULT_PRINT_PORT = 8090;

// `npm run dev` passes the ports that it uses to the bundle.
export const API_PORT = Number(process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT);
export const PRINT_PORT = Number(process.env.EXPO_PUBLIC_PRINT_PORT ?? DEFAULT_PRINT_PORT);
