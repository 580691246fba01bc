import {fireEvent, render, screen} from '@testing-library/react-native';

import {WebView} from '../../src/native/WebView';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const PAGE_URL = 'https://recipes.example/carrot';

function renderWebView() {
    const handlers = {onLoad: jest.fn(), onError: jest.fn()};
    render(<WebView url={PAGE_URL} isUrlAllowed={url => url === PAGE_URL} {...handlers} />);
    return handlers;
}

test('is incognito and passes no URL to another app or window', () => {
    renderWebView();

    expect(screen.root.props).toMatchObject({
        incognito: true,
        originWhitelist: ['*'],
        setSupportMultipleWindows: false,
    });
});

test.each([
    [true, PAGE_URL, true],
    [false, 'https://videos.example/embed', true],
    [false, 'https://videos.example/embed', undefined],
    [true, 'https://videos.example/embed', false],
    [false, 'itms-apps://store.example/game', false],
])('answers %p for %s when isTopFrame is %p', (expected, url, isTopFrame) => {
    renderWebView();

    expect(screen.root.props.onShouldStartLoadWithRequest({url, isTopFrame})).toBe(expected);
});

test('reports an error when a page that is not allowed starts loading', () => {
    const {onError} = renderWebView();

    fireEvent(screen.root, 'loadStart', {nativeEvent: {url: 'https://videos.example/'}});

    expect(onError.mock.calls).toEqual([[]]);
});

test('reports no error when an allowed page starts loading', () => {
    const {onError} = renderWebView();

    fireEvent(screen.root, 'loadStart', {nativeEvent: {url: PAGE_URL}});

    expect(onError).not.toHaveBeenCalled();
});

test('reports a loaded page', () => {
    const {onLoad} = renderWebView();

    fireEvent(screen.root, 'load', {nativeEvent: {url: PAGE_URL}});

    expect(onLoad.mock.calls).toEqual([[]]);
});

test.each(['error', 'httpError', 'contentProcessDidTerminate', 'renderProcessGone'])('reports %s', eventName => {
    const {onError} = renderWebView();

    fireEvent(screen.root, eventName, {nativeEvent: {url: PAGE_URL}});

    expect(onError.mock.calls).toEqual([[]]);
});

test('does not report an HTTP error page as loaded', () => {
    const {onLoad} = renderWebView();
    fireEvent(screen.root, 'httpError', {nativeEvent: {url: PAGE_URL, statusCode: 404}});

    fireEvent(screen.root, 'load', {nativeEvent: {url: PAGE_URL}});

    expect(onLoad).not.toHaveBeenCalled();
});
