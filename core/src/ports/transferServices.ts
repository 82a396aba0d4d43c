export type PickedFile = {
  name: string;
  /** Known before the content is read, so that an oversize file is refused at once. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
};

export interface TransferServices {
  /** Shows the platform's file picker. Resolves with undefined when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Lets the user choose where to save or send a JSON file. */
  shareJsonFile(fileName: string, json: string): Promise<void>;
}
