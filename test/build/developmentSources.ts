const DEVELOPMENT_FILE = /^\/?(dev|test|bench|scripts)\/|\.test\.tsx?$/;
const DEVELOPMENT_PACKAGE =
  /node_modules\/(kehrtag-preview|maildev|playwright-core|better-sqlite3|react-native-web|idb-keyval)\//;

/** Returns those of `sourcePaths`, relative to the project, that a release must not contain. */
export function listDevelopmentSources(sourcePaths: string[]): string[] {
  return sourcePaths.filter((path) =>
    (path.includes('node_modules/') ? DEVELOPMENT_PACKAGE : DEVELOPMENT_FILE).test(path),
  );
}
