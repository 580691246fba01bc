import {useEffect} from 'react';
import {Button} from '../../../src/components/Button';
import {EmptyState} from '../../../src/components/EmptyState';
import {TextButton} from '../../../src/components/TextButton';
import type {WebViewProps} from '../../../src/services/device';

/** Publishers forbid framing, so the preview offers the page in a new tab. */
export function WebView({url, onLoad, onError}: WebViewProps) {
    useEffect(onLoad, [onLoad]);

    return (
        <EmptyState
            picture="open-book"
            title={new URL(url).host}
            message="On a phone, the publisher’s page shows here.">
            <Button
                label="Open in a new tab"
                variant="secondary"
                onPress={() => window.open(url, '_blank', 'noopener')}
            />
            <TextButton label="Simulate a failure" onPress={onError} />
        </EmptyState>
    );
}
