export interface BinaryFile {
  mediaType: string;
  bytes: Uint8Array;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  /** Sent as the multipart part `file`. */
  file: BinaryFile;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface RandomAccessFile {
  size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export interface OpenedFile extends RandomAccessFile {
  delete(): void;
}

export type AppendBytes = (bytes: Uint8Array) => Promise<void>;

export interface Files {
  /** Reads a picker's result, and deletes the picker's copy. */
  takeFile(uri: string): Promise<Uint8Array>;
  /** Opens a picker's result that may not fit in memory. The caller deletes the picker's copy. */
  openFile(uri: string): Promise<OpenedFile>;
  /** Returns the image as an upright JPEG without metadata, scaled down for text recognition. */
  compressPhoto(photo: BinaryFile): Promise<BinaryFile>;
  /** Resolves for every HTTP status, and rejects when no response arrives. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Opens the share sheet. The plain-text copy is temporary. */
  shareFile(file: BinaryFile, fileName: string): Promise<void>;
  /** Like `shareFile`, for content that may not fit in memory. Keeps no file if `writeContent` rejects. */
  writeAndShareFile<Result>(
    file: { fileName: string; mediaType: string },
    writeContent: (appendBytes: AppendBytes) => Promise<Result>,
  ): Promise<Result>;
  /** Deletes plain-text copies that a picker, an interrupted upload or a share left behind. */
  deleteTemporaryFiles(): void;
}
