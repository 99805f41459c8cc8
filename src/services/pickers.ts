export interface Picture {
  /** At most `LIMITS.bytesPerPicture`. */
  bytes: Uint8Array;
  type: 'image/jpeg' | 'image/png';
}

export interface PictureShape {
  /** In pixels. A smaller picture is not enlarged. */
  longestSide: number;
  /** A logo is always a PNG, which the printer can draw. A photo is a JPEG unless it may be transparent. */
  kind: 'logo' | 'photo';
}

export interface PicturePicker {
  /** Null on cancel. Refuses with `camera_denied`, `photos_denied` or `bad_picture`. */
  pick(source: 'library' | 'camera', shape: PictureShape): Promise<Picture | null>;
  /** Android may close the app while the user picks. Call this when a form with a picture opens. */
  recover(shape: PictureShape): Promise<Picture | null>;
}

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface FilePicker {
  /** Null on cancel. Refuses with `file_too_large`, before reading it, or `file_unreadable`. */
  pick(mostBytes: number): Promise<PickedFile | null>;
}
