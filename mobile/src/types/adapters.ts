import type { AlertType, Province } from '@qapha/api-types';
import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { IconName } from './icons';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** `undetermined` means that a request shows the system prompt; `denied` needs system settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface PermissionAdapter {
  getPermission(): Promise<PermissionStatus>;
  /** Resolves to `granted` or `denied`. */
  requestPermission(): Promise<PermissionStatus>;
}

export type Unsubscribe = () => void;

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  label: string;
  icon: IconName;
  isSelected?: boolean;
}

export interface MapViewProps {
  /** Accessibility label. */
  label: string;
  /** The viewport fits these points whenever their values change. Empty shows South Africa. */
  focusPoints: Coordinates[];
  /** A change fits `focusPoints` again, after the user has moved the map. */
  focusKey?: number;
  markers: MapMarker[];
  userPosition?: Coordinates;
  /** Heights, in points, that overlaid controls cover. */
  insets?: { top: number; bottom: number };
  /** Defaults to true. False renders a static mini-map. */
  isInteractive?: boolean;
  onPress?: (coordinates: Coordinates) => void;
  onMarkerPress?: (markerId: string) => void;
  style?: StyleProp<ViewStyle>;
}

export interface MapAdapter {
  /** False in an Android build without a map key; `View` then renders a notice. */
  isAvailable: boolean;
  View: ComponentType<MapViewProps>;
}

/** Keys match `[\w.-]+` and cannot be enumerated. Values must stay under 2 KB. */
export interface SecureStorageAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** AES-256-GCM. Keys and ciphertexts are base64. */
export interface EncryptionAdapter {
  generateKey(): Promise<string>;
  encryptText(plaintext: string, key: string): Promise<string>;
  /** Rejects when `key` is wrong or `ciphertext` was modified. */
  decryptText(ciphertext: string, key: string): Promise<string>;
  generateUuid(): string;
}

/** A `data:image/jpeg;base64,` URI, so that a plaintext photo exists only in memory. */
export type PhotoDataUri = string;

/** Text files in one private directory that is excluded from backups. Names match `[\w.-]+`. */
export interface FileAdapter {
  readFile(name: string): Promise<string | null>;
  /** Atomic: after a crash the file holds either its previous or its new content. */
  writeFile(name: string, content: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile(name: string): Promise<void>;
  listFiles(): Promise<string[]>;
  /** Creates the value for `FormData.append`. */
  createUploadPart(photo: PhotoDataUri): Promise<Blob>;
}

export interface CameraHandle {
  /** Resolves to a resized photo without metadata. */
  takePhoto(): Promise<PhotoDataUri>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  facing: 'back' | 'front';
  onReady: () => void;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface CameraAdapter extends PermissionAdapter {
  View: ComponentType<CameraViewProps>;
}

/** Uses the system picker, which needs no permission. Photos are resized and have no metadata. */
export interface PhotoPickerAdapter {
  /** Resolves to an empty array when the user cancels; rejects when a file cannot be decoded. */
  pickPhotos(maxCount: number): Promise<PhotoDataUri[]>;
  /** Returns, once, the selection made while Android had destroyed the activity. */
  getPendingPhotos(): Promise<PhotoDataUri[]>;
}

export interface DatePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  initialValue: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export type PositionResult =
  | { status: 'found'; coordinates: Coordinates }
  | { status: 'servicesDisabled' }
  | { status: 'unavailable' };

export interface LocationAdapter extends PermissionAdapter {
  /** Returns a recent cached fix without waiting for the sensors. */
  getLastKnownPosition(): Promise<Coordinates | null>;
  /** Never rejects; a fix that exceeds the timeout is `unavailable`. */
  getCurrentPosition(): Promise<PositionResult>;
}

export interface ScreenProtectionAdapter {
  setProtected(isProtected: boolean): Promise<void>;
}

export interface SharingAdapter {
  shareText(content: { title: string; message: string }): Promise<void>;
  shareContactCard(content: { title: string; vCard: string }): Promise<void>;
}

export interface PushToken {
  value: string;
  platform: 'ios' | 'android';
}

export interface PushEvent {
  alertId: string;
  /** `opened` is a tap on the notification, including the tap that launched the app. */
  action: 'received' | 'opened';
}

export interface PushGateway extends PermissionAdapter {
  /** Creates or renames the Android channels. Call before `requestPermission`. */
  createChannels(channelNames: Record<AlertType, string>): Promise<void>;
  /** Rejects when offline or when the build has no push credentials. */
  getToken(): Promise<PushToken>;
  /** Records the token that the server holds; `onTokenChange` reports any other token. */
  register(token: PushToken): Promise<void>;
  /** Applies the saved subscription on the phone. The server does the filtering for delivery. */
  setTopics(topics: AlertType[], province?: Province): Promise<void>;
  onTokenChange(handler: (token: PushToken) => void): Unsubscribe;
  onReceive(handler: (event: PushEvent) => void): Unsubscribe;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** Everything that differs between a phone, the browser preview and the tests. */
export interface Adapters {
  map: MapAdapter;
  secureStorage: SecureStorageAdapter;
  encryption: EncryptionAdapter;
  files: FileAdapter;
  camera: CameraAdapter;
  photoPicker: PhotoPickerAdapter;
  /** Opens when mounted; unmount it in `onConfirm` and `onCancel`. */
  DatePicker: ComponentType<DatePickerProps>;
  location: LocationAdapter;
  screenProtection: ScreenProtectionAdapter;
  sharing: SharingAdapter;
  pushGateway: PushGateway;
  crashReporter: CrashReporter;
}
