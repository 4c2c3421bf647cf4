declare namespace NodeJS {
  // Expo's declarations would otherwise make every variable `any`.
  interface ProcessEnv {
    [name: string]: string | undefined;
  }
}
