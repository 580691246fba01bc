import {useRef, type ReactNode} from 'react';
import {WebView as NativeWebView} from 'react-native-webview';

import type {WebViewProps} from '../services/device';

// The library passes every URL outside this list to `Linking`, which would open another app.
const ALL_ORIGINS = ['*'];
const EMBEDDED_FRAME_URL_PATTERN = /^(https|about):/i;

export function WebView({url, isUrlAllowed, onLoad, onError}: WebViewProps): ReactNode {
    const failedUrl = useRef<string | null>(null);

    // Android omits `isTopFrame`, and does not ask about the HTTPS requests of embedded frames.
    function isRequestAllowed({url: requestUrl, isTopFrame = true}: {url: string; isTopFrame?: boolean}): boolean {
        return isTopFrame ? isUrlAllowed(requestUrl) : EMBEDDED_FRAME_URL_PATTERN.test(requestUrl);
    }

    // Android loads a page regardless when `isRequestAllowed` has not answered within the library's timeout.
    function handleLoadStart({nativeEvent}: {nativeEvent: {url: string}}): void {
        if (!isUrlAllowed(nativeEvent.url)) {
            onError();
        }
    }

    function handlePageError({nativeEvent}: {nativeEvent: {url: string}}): void {
        failedUrl.current = nativeEvent.url;
        onError();
    }

    function handleLoad({nativeEvent}: {nativeEvent: {url: string}}): void {
        // An error page also finishes loading.
        if (nativeEvent.url !== failedUrl.current) {
            onLoad();
        }
    }

    return (
        <NativeWebView
            source={{uri: url}}
            incognito
            originWhitelist={ALL_ORIGINS}
            onShouldStartLoadWithRequest={isRequestAllowed}
            // A link that targets a new window loads in this one, where `isUrlAllowed` decides.
            setSupportMultipleWindows={false}
            allowsLinkPreview={false}
            dataDetectorTypes={['none']}
            allowsInlineMediaPlayback
            mediaCapturePermissionGrantType="deny"
            onLoadStart={handleLoadStart}
            onLoad={handleLoad}
            onError={handlePageError}
            onHttpError={handlePageError}
            onContentProcessDidTerminate={() => onError()}
            onRenderProcessGone={() => onError()}
        />
    );
}
