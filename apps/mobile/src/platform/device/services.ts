import type { PaymentStep } from './payment-step';

/**
 * `undetermined`: a request shows the system prompt. `denied`: only the system settings can grant it.
 * `unavailable`: this device or browser lacks the capability.
 */
export type PermissionState = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export type PermissionName = 'camera' | 'photoLibrary' | 'contacts' | 'notifications' | 'biometrics';

export interface PermissionedService {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
}

/** A file on this device. Append `blob` to a FormData to upload it. */
export interface LocalFile {
  name: string;
  blob: Blob;
}

export interface CameraService extends PermissionedService {
  /** The local URI of a JPEG within the contract's size limits. Null if the user cancels. */
  takePhoto: () => Promise<string | null>;
}

export interface PhotoLibraryService extends PermissionedService {
  /** The local URIs of JPEGs within the contract's size limits. Empty if the user cancels. */
  pickPhotos: (maxCount: number) => Promise<string[]>;
}

export interface PickedContact {
  name: string;
  /** As written in the address book, not normalised. */
  phoneNumbers: string[];
}

export interface ContactsService extends PermissionedService {
  /** Null if the user cancels. */
  pickContact: () => Promise<PickedContact | null>;
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** Passed to the `onTap` listener. */
  data: Record<string, unknown>;
}

export interface NotificationsService extends PermissionedService {
  /** Does nothing unless permission is granted. */
  show: (notification: LocalNotification) => Promise<void>;
  /** Fires at `date` even if the app is closed. Does nothing unless permission is granted. */
  schedule: (notification: LocalNotification, date: Date) => Promise<void>;
  /** False where the system may delay what `schedule` sets, which is the default from Android 14. */
  canScheduleExactly: () => Promise<boolean>;
  /** Opens the system setting for exact alarms, and resolves when the user returns. */
  requestExactScheduling: () => Promise<void>;
  getScheduledIds: () => Promise<string[]>;
  cancel: (id: string) => Promise<void>;
  /** Cancels what is scheduled and dismisses what is shown. */
  clearAll: () => Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the function that unsubscribes. */
  onTap: (listener: (data: LocalNotification['data']) => void) => () => void;
}

export interface TokenStorage {
  /** Null if no token is stored or it cannot be decrypted. */
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  removeToken: () => Promise<void>;
}

/** `invalidated`: the enrolled biometrics changed, and the system discarded the token. */
type UnlockResult = { status: 'unlocked'; token: string } | { status: 'cancelled' | 'invalidated' };

export interface BiometricsService extends PermissionedService {
  /** False if the user cancels or is not recognised. */
  protectToken: (token: string, prompt: string) => Promise<boolean>;
  unlockToken: (prompt: string) => Promise<UnlockResult>;
  removeToken: () => Promise<void>;
}

export interface DocumentsService {
  /** Null if the user cancels. */
  pickDocument: (mimeTypes: string[]) => Promise<LocalFile | null>;
  /** Opens the share sheet on a phone and downloads in a browser. */
  saveDocument: (document: { name: string; mimeType: string; content: ArrayBuffer }) => Promise<void>;
  /** Removes the copies that saving a document, or picking a document or photo, left in the cache. */
  removeCopies: () => void;
}

export interface SystemService {
  /** False if the device cannot make calls. */
  dialNumber: (phoneNumber: string) => Promise<boolean>;
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings. False in a browser. */
  openSettings: () => Promise<boolean>;
  /** False if there is no share sheet, in which case the caller copies the link. */
  shareLink: (link: { message: string; url: string }) => Promise<boolean>;
}

export interface DeviceInfo {
  platform: 'ios' | 'android' | 'web';
  osVersion: string | null;
  model: string | null;
  appVersion: string;
}

/** Everything that the app asks of the device. The entry point hands it to `<App>`. */
export interface DeviceServices {
  camera: CameraService;
  photoLibrary: PhotoLibraryService;
  contacts: ContactsService;
  notifications: NotificationsService;
  biometrics: BiometricsService;
  /** Null in a browser, where the session is an HttpOnly cookie. */
  tokenStorage: TokenStorage | null;
  documents: DocumentsService;
  system: SystemService;
  deviceInfo: DeviceInfo;
  paymentStep: PaymentStep;
}
