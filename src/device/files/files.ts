/** A phone reads the SVG itself. A browser may only be allowed to show it. */
export type RadicalImage = { kind: 'svg'; xml: string } | { kind: 'link'; url: string };

/**
 * The course's recordings and images, from a cache on the device or else downloaded into it.
 * No request carries the token. Null means that the file cannot be had just now.
 */
export interface Files {
  /** A location that `Audio.play` takes. The cache of recordings is bounded. */
  recording(url: string): Promise<string | null>;
  /** Lists the cache once, and gives a test of whether a URL's recording was in it. */
  cachedRecordings(): Promise<(url: string) => boolean>;
  /** Images are few, and stay cached. */
  image(url: string): Promise<RadicalImage | null>;
  clear(): Promise<void>;
}
