/** The API serves the web app, so both have the same origin. */
export function getApiUrl(): string {
  return window.location.origin;
}
