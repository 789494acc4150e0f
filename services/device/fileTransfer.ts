export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** A URI from `FileStore.getUri` or from a picker. Sent as the multipart field `file`. */
  uri: string;
  contentType: string;
  onProgress?: (sentBytes: number, totalBytes: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
}

/** `uri` is a temporary file. It is null when `status` is not 2xx. */
export interface DownloadResponse {
  status: number;
  uri: string | null;
}

/**
 * Streams files to and from the server. Both methods resolve for every HTTP status, and reject
 * when the connection fails or stalls.
 */
export interface FileTransfer {
  upload(request: UploadRequest): Promise<UploadResponse>;
  download(request: DownloadRequest): Promise<DownloadResponse>;
}
