import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { useTheme } from '../hooks/useTheme';
import { getApplicationId } from './config';
import { links } from './links';

// A URL outside originWhitelist skips onShouldStartLoadWithRequest and is opened by the system.
const ALL_ORIGINS = ['*'];

function getEmbedUrl({ host, videoId }) {
  const encodedId = encodeURIComponent(videoId);
  return host === 'youtube'
    ? `https://www.youtube-nocookie.com/embed/${encodedId}?playsinline=1&autoplay=1`
    : `https://player.vimeo.com/video/${encodedId}?dnt=1&autoplay=1`;
}

function createPlayerHtml(video) {
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>iframe { position: fixed; top: 0; left: 0; width: 100%; height: 100%; border: 0 }</style>
<iframe src="${getEmbedUrl(video)}" title="Video player"
  allow="autoplay; encrypted-media; fullscreen; picture-in-picture" allowfullscreen
  referrerpolicy="strict-origin-when-cross-origin"></iframe>`;
}

/** Fills its parent with the host's player and starts `video`. YouTube needs 200 × 200 points. */
export function VideoPlayer({ video, onError }) {
  const { colors } = useTheme();
  // The base URL becomes the iframe's Referer, without which YouTube reports error 153.
  const baseUrl = `https://${getApplicationId()}/`;

  function openExternally(url) {
    if (url.startsWith('https://')) links.openWebPage(url).catch(onError);
  }

  // Android omits isTopFrame, and does not report the HTTPS requests of a subframe.
  function shouldStartLoad({ url, isTopFrame = true }) {
    if (url === baseUrl || url.startsWith('about:')) return true;
    if (!isTopFrame) return url.startsWith('https://');
    openExternally(url);
    return false;
  }

  function handleError({ nativeEvent }) {
    onError(new Error(`The player failed: ${nativeEvent.description ?? 'its process ended'}`));
  }

  return (
    <WebView
      source={{ html: createPlayerHtml(video), baseUrl }}
      accessibilityLabel={video.title}
      originWhitelist={ALL_ORIGINS}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onOpenWindow={({ nativeEvent }) => openExternally(nativeEvent.targetUrl)}
      onError={handleError}
      onContentProcessDidTerminate={handleError}
      onRenderProcessGone={handleError}
      style={[styles.player, { backgroundColor: colors.subtle }]}
    />
  );
}

const styles = StyleSheet.create({
  player: { flex: 1 },
});
