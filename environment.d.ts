// Expo types every other environment variable as `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string
    CHROMIUM_PATH?: string
    DATABASE_URL?: string
    PATH?: string
  }
}
