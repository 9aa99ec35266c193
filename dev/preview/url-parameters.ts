let launchParameters: URLSearchParams | undefined;

/** Reads a parameter of the URL with which the preview was opened. */
export function readUrlParameter(name: string): string | null {
  launchParameters ??= new URLSearchParams(window.location.search);
  return launchParameters.get(name);
}
