export interface PhotoRequest {
  source: 'camera' | 'library';
  /** Upper limit, in pixels, of the longer side of the returned photo. */
  maxDimension: number;
}

export interface Photo {
  uri: string;
  fileName: string;
  mimeType: string;
}

export type PhotoResult =
  | {status: 'picked'; photo: Photo}
  | {status: 'cancelled' | 'denied' | 'failed'};

export interface PhotoPicker {
  pickPhoto(request: PhotoRequest): Promise<PhotoResult>;
}
