import { render, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { buildVideo } from '../../../test/builders';
import { VideoPlayer } from '../../src/services/VideoPlayer';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { applicationId: 'app.example' } } }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const WATCH_URL = 'https://www.youtube.com/watch?v=abc';

function renderPlayer(videoFields) {
  const onError = jest.fn();
  render(<VideoPlayer video={buildVideo(videoFields)} onError={onError} />);
  return { onError, webView: screen.root.props };
}

beforeEach(() => openBrowserAsync.mockReset());

test.each([
  ['youtube', 'a-B_1', 'https://www.youtube-nocookie.com/embed/a-B_1?playsinline=1'],
  ['vimeo', '123', 'https://player.vimeo.com/video/123?dnt=1'],
])('embeds a %s video with tracking reduced', (host, videoId, expectedUrl) => {
  const { webView } = renderPlayer({ host, videoId });

  expect(webView.source.html).toContain(`<iframe src="${expectedUrl}`);
});

test('uses the application id as the base URL, for the Referer', () => {
  expect(renderPlayer().webView.source.baseUrl).toBe('https://app.example/');
});

test('keeps markup in a video id or title out of the page', () => {
  const { webView } = renderPlayer({ videoId: '"><b>', title: '"><b>' });

  expect(webView.source.html).not.toContain('<b>');
});

test('allows every origin, so that its handler sees every request', () => {
  expect(renderPlayer().webView.originWhitelist).toEqual(['*']);
});

test.each([
  ['its own page', { url: 'https://app.example/', isTopFrame: true }],
  ['a blank frame', { url: 'about:blank', isTopFrame: false }],
  ['the embedded frame', { url: 'https://player.vimeo.com/video/123', isTopFrame: false }],
])('loads %s in place', (_description, request) => {
  expect(renderPlayer().webView.onShouldStartLoadWithRequest(request)).toBe(true);
  expect(openBrowserAsync).not.toHaveBeenCalled();
});

test.each([
  ['iOS', { url: WATCH_URL, isTopFrame: true }],
  ['Android', { url: WATCH_URL }],
])('opens a top-frame link reported by %s in the browser', (_platform, request) => {
  expect(renderPlayer().webView.onShouldStartLoadWithRequest(request)).toBe(false);
  expect(openBrowserAsync).toHaveBeenCalledWith(WATCH_URL);
});

test('opens a new-window link in the browser', () => {
  renderPlayer().webView.onOpenWindow({ nativeEvent: { targetUrl: WATCH_URL } });

  expect(openBrowserAsync).toHaveBeenCalledWith(WATCH_URL);
});

test.each([
  { url: 'http://example.com/', isTopFrame: true },
  { url: 'intent://watch', isTopFrame: true },
  { url: 'tel:5550142', isTopFrame: false },
])('blocks $url', (request) => {
  expect(renderPlayer().webView.onShouldStartLoadWithRequest(request)).toBe(false);
  expect(openBrowserAsync).not.toHaveBeenCalled();
});

test.each(['onError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  "calls onError on the web view's %s",
  (eventName) => {
    const { webView, onError } = renderPlayer();

    webView[eventName]({ nativeEvent: {} });

    expect(onError).toHaveBeenCalledWith(expect.any(Error));
  },
);

test('calls onError when a link cannot be opened', async () => {
  const error = new Error('No matching browser activity found');
  openBrowserAsync.mockRejectedValue(error);
  const { webView, onError } = renderPlayer();

  webView.onOpenWindow({ nativeEvent: { targetUrl: WATCH_URL } });

  await waitFor(() => expect(onError).toHaveBeenCalledWith(error));
});
