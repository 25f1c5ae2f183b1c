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

export interface Files {
  /** Reads a picker's result, and deletes the picker's copy. */
  takeFile(uri: string): Promise<Uint8Array>;
  /** Returns the image as an upright JPEG without metadata, scaled down for text recognition. */
  compressPhoto(photo: BinaryFile): Promise<BinaryFile>;
  /** Resolves for every HTTP status, and rejects when no response arrives. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Opens the share sheet. The plain-text copy is temporary. */
  shareFile(file: BinaryFile, fileName: string): Promise<void>;
  /** Deletes plain-text copies that a picker, an interrupted upload or a share left behind. */
  deleteTemporaryFiles(): void;
}
