// Expo's typings make every undeclared environment variable `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    API_URL?: string;
    CARGO_TARGET_DIR?: string;
    CHROMIUM_PATH?: string;
    DATABASE_URL?: string;
    GAAN_DEV_BINARY?: string;
    LISTEN_ADDRESS?: string;
    PATH?: string;
    SCREENSHOT_DIRECTORY?: string;
    SCREENSHOT_VARIANTS?: string;
  }
}
