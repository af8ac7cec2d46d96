// Babel replaces these variables with their values at build time. See .env.example.
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_DEFAULT_COUNTRY?: string;
    EXPO_PUBLIC_ANDROID_MAPS_KEY?: string;
    EXPO_PUBLIC_IOS_MAPS_KEY?: string;
  }
}
