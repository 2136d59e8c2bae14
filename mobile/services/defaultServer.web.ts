/** The web app's server is the one that served it. */
export function defaultServerUrl(): string | null {
  return window.location.origin;
}
