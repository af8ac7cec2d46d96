interface ImportMetaEnv {
  readonly PREVIEW_API_URL?: string;
}
