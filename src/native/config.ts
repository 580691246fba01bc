import Config from 'react-native-config';

type SettingName =
    | 'API_URL'
    | 'APPLE_REDIRECT_URI'
    | 'APPLE_SERVICES_ID'
    | 'FACEBOOK_APP_ID'
    | 'FACEBOOK_CLIENT_TOKEN'
    | 'GOOGLE_IOS_CLIENT_ID'
    | 'GOOGLE_WEB_CLIENT_ID'
    | 'SENTRY_DSN';

/** Returns the value that `.env` held at build time, or undefined when it was missing or blank. */
export function getOptionalSetting(name: SettingName): string | undefined {
    return Config[name]?.trim() || undefined;
}

export function requireSetting(name: SettingName): string {
    const value = getOptionalSetting(name);
    if (value === undefined) {
        throw new Error(`${name} is not set: add it to .env (see .env.dist) and rebuild the app`);
    }
    return value;
}
