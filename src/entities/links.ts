export type AppLink =
    {type: 'signIn'; email: string; code: string} | {type: 'invitation'; code: string} | {type: 'badge'; code: string};

// React Native's URL class does not parse custom schemes.
const LINK_PATTERN = /^(?:nibblecrate:\/|https?:\/\/[^\s?#]+)\/links\/(sign-in|invitation|badge)\/?\?([^\s#]*)/i;

function getQueryValue(query: string, name: string): string | null {
    const pair = query.split('&').find(candidate => candidate.startsWith(`${name}=`));
    try {
        return pair ? decodeURIComponent(pair.slice(name.length + 1)) : null;
    } catch {
        // decodeURIComponent throws on malformed percent-encoding.
        return null;
    }
}

/** Returns null when `url` is not a complete Nibblecrate link. The host is ignored, because it is never contacted. */
export function parseLink(url: string): AppLink | null {
    const [, path = '', query = ''] = LINK_PATTERN.exec(url.trim()) ?? [];
    const code = getQueryValue(query, 'code');
    const email = getQueryValue(query, 'email');
    if (!code) {
        return null;
    }
    switch (path.toLowerCase()) {
        case 'invitation':
            return {type: 'invitation', code};
        case 'badge':
            return {type: 'badge', code};
        default:
            return email ? {type: 'signIn', email, code} : null;
    }
}
