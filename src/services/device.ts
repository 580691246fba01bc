/** Interfaces of the phone's capabilities. `src/native/` implements them; `dev/fakes/` holds their stand-ins. */
import type {ComponentType} from 'react';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
    getMany(keys: string[]): Promise<Record<string, string | null>>;
    /** Rejects when the entries could not be written, for example on a full disk. */
    setMany(entries: Record<string, string>): Promise<void>;
    removeMany(keys: string[]): Promise<void>;
    getAllKeys(): Promise<string[]>;
}

export interface SecureStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

export interface Connectivity {
    /** Calls `listener` with the current value, and again on every change. */
    subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
    /** Calls `listener` with the current value, and again on every change. */
    subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface DeepLinks {
    getInitialUrl(): Promise<string | null>;
    subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface BackButton {
    /** `handler` returns true to consume the press of Android's Back button. */
    subscribe(handler: () => boolean): Unsubscribe;
}

export type IdentityProvider = 'apple' | 'google' | 'facebook';

export interface ProviderCredential {
    identityToken: string;
    /** The raw nonce, for tokens that carry a nonce claim. */
    nonce?: string;
    /** Apple only: lets the server obtain the refresh token that account deletion revokes. */
    authorizationCode?: string;
    /** Apple only: the name reaches the app once and is absent from the token. */
    displayName?: string;
}

export interface ProviderSignIn {
    /** Resolves to null when the user cancels. */
    requestCredential(provider: IdentityProvider): Promise<ProviderCredential | null>;
}

export interface ConfirmationOptions {
    title: string;
    message: string;
    confirmLabel: string;
    /** Defaults to "Cancel". */
    cancelLabel?: string;
    isDestructive?: boolean;
}

export interface Dialogs {
    confirmAction(options: ConfirmationOptions): Promise<boolean>;
    showMessage(options: {title: string; message: string}): Promise<void>;
}

export interface ShareSheet {
    /** Resolves also when the user dismisses the sheet. */
    shareText(text: string): Promise<void>;
    /** Shares `content` as a UTF-8 file. Resolves also when the user dismisses the sheet. */
    shareFile(file: {filename: string; mimeType: string; content: string}): Promise<void>;
}

export type ImageSource = 'library' | 'camera';

export interface PickedImage {
    uri: string;
    /** The value to append to a `FormData`: React Native takes a file descriptor where a browser takes a `Blob`. */
    formValue: Blob | {uri: string; name: string; type: string};
}

export type ImagePickerResult =
    {status: 'picked'; image: PickedImage} | {status: 'canceled'} | {status: 'permissionDenied'};

export interface ImagePicker {
    pickSquareImage(source: ImageSource): Promise<ImagePickerResult>;
}

export interface ImageCache {
    /** Downloads `url` into the disk cache, so that it can be drawn offline. */
    prefetchImage(url: string): Promise<void>;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface QrScannerProps {
    isActive: boolean;
    onScan: (text: string) => void;
    /** Called when the device has no usable camera. */
    onUnavailable: () => void;
}

export interface Camera {
    requestPermission(): Promise<PermissionStatus>;
    /** Fills its parent. */
    QrScanner: ComponentType<QrScannerProps>;
}

export interface WebViewProps {
    url: string;
    /** Decides each top-level navigation. */
    isUrlAllowed: (url: string) => boolean;
    onLoad: () => void;
    onError: () => void;
}

export interface LocalNotification {
    id: string;
    childId: string;
    title: string;
    body: string;
}

export interface LocalNotifications {
    getPermission(): Promise<PermissionStatus>;
    requestPermission(): Promise<PermissionStatus>;
    showNotification(notification: LocalNotification): Promise<void>;
    /** Removes every displayed notification whose child is not in `keptChildIds`. */
    removeNotifications(keptChildIds: string[]): Promise<void>;
    /** Also reports the notification that launched the app. */
    subscribeToPress(listener: (childId: string) => void): Unsubscribe;
}

export interface BackgroundFetch {
    /** Sets the task that the system runs periodically while the app is in the background or closed. */
    registerTask(task: () => Promise<void>): void;
}

export type SoundName = 'seal' | 'shake' | 'reveal' | 'revealRare' | 'revealSuperRare' | 'count' | 'celebrate' | 'scan';

export interface SoundPlayer {
    /** Obeys the mute switch. */
    playSound(name: SoundName): void;
}

export type HapticPattern = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
    playHaptic(pattern: HapticPattern): void;
}

export interface SystemSettings {
    openAppSettings(): Promise<void>;
}

export interface CrashReporter {
    reportError(error: unknown): void;
}

export interface Device {
    storage: KeyValueStorage;
    secureStorage: SecureStorage;
    connectivity: Connectivity;
    appLifecycle: AppLifecycle;
    deepLinks: DeepLinks;
    backButton: BackButton;
    providerSignIn: ProviderSignIn;
    dialogs: Dialogs;
    shareSheet: ShareSheet;
    imagePicker: ImagePicker;
    imageCache: ImageCache;
    camera: Camera;
    /** Fills its parent. */
    WebView: ComponentType<WebViewProps>;
    localNotifications: LocalNotifications;
    backgroundFetch: BackgroundFetch;
    soundPlayer: SoundPlayer;
    haptics: Haptics;
    systemSettings: SystemSettings;
    crashReporter: CrashReporter;
}
