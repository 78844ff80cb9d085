// Expo types every environment variable as `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_SERVER_URL?: string;
    BENCHMARK_DIRECTORY?: string;
    CHROMIUM_PATH?: string;
    INIT_CWD?: string;
    PATH?: string;
    SCREENSHOT_DIRECTORY?: string;
    TEST_PREVIEW_URL?: string;
    TEST_SERVER_URL?: string;
  }
}
