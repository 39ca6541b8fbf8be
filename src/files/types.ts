export interface TextFile {
  /** The file's name, with its extension. It may hold outside text, such as a phone's model. */
  name: string;
  mimeType: string;
  text: string;
}
