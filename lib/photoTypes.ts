export type PhotoSource = "camera" | "library";

export type PhotoResult = { status: "stored"; fileName: string } | { status: "cancelled" } | { status: "denied" };

/** Stores photos in the photo directory. Both calls reject on a full disk or any other failure. */
export type PhotoService = {
  addPhoto(source: PhotoSource): Promise<PhotoResult>;
  /** Stores a photo that was chosen while Android had killed the app. The status is "cancelled" if there is none. */
  recoverPendingPhoto(): Promise<PhotoResult>;
};
