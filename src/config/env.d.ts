// What react-native-dotenv reads from the root .env at build time.

declare module '@env' {
  export const TOMTOM_API_KEY: string | undefined;
  export const OPEN_METEO_API_KEY: string | undefined;
  export const GOOGLE_MAPS_ANDROID_API_KEY: string | undefined;
}
