export type ImageSource = 'camera' | 'library';

export interface Images {
  /** Temporary copies of what the user chose: none when they cancel. */
  pick(source: ImageSource, limit: number): Promise<string[] | 'denied'>;
  /** A new JPEG in base64, without the original's metadata. A temporary original is deleted. */
  shrink(uri: string, longestEdge: number): Promise<string>;
}
