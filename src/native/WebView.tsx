import {useRef, type ReactNode} from 'react';
import {WebView as NativeWebView} from 'react-native-webview';

import type {WebViewProps} from '../services/device';

// The library passes every URL outside this list to `Linking`, which would open another app.
const ALL_ORIGINS = ['*'];
const EMBEDDED_FRAME_URL_PATTERN = /^(https|about):/i;

export function WebView({url, isUrlAllowed, onLoad, onError}: WebViewProps): ReactNode {
    const failedUrl = useRef<string | null>(null);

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
            onShouldStartLoadWithRequest={request =>
                request.isTopFrame ? isUrlAllowed(request.url) : EMBEDDED_FRAME_URL_PATTERN.test(request.url)
            }
            // A link that targets a new window loads in this one, where `isUrlAllowed` decides.
            setSupportMultipleWindows={false}
            allowsLinkPreview={false}
            dataDetectorTypes={['none']}
            allowsInlineMediaPlayback
            mediaCapturePermissionGrantType="deny"
            onLoad={handleLoad}
            onError={handlePageError}
            onHttpError={handlePageError}
            onContentProcessDidTerminate={() => onError()}
            onRenderProcessGone={() => onError()}
        />
    );
}
