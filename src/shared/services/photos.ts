export type CameraResult = {status: 'captured'; uri: string} | {status: 'cancelled'} | {status: 'unavailable'};

export interface Camera {
  /** Opens the camera full screen. The caller holds the camera permission. `uri` is a temporary JPEG. */
  capturePhoto(): Promise<CameraResult>;
}

/** Durable storage for proof photos that await upload, addressed by file name. */
export interface PhotoFiles {
  moveFromCamera(temporaryUri: string, fileName: string): Promise<void>;
  hasFile(fileName: string): Promise<boolean>;
  /** Resolves also when the file does not exist. */
  removeFile(fileName: string): Promise<void>;
  getUri(fileName: string): string;
  /** Returns the value that this platform's `FormData` sends as a JPEG file. */
  createUploadPart(fileName: string): Promise<Blob>;
}
