import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { PlaceImage } from '../../../components/PlaceImage';
import { Section } from '../../../components/Section';
import { ThemedText } from '../../../components/ThemedText';
import { NEEDS_CONNECTION } from '../../../hooks/useLinks';
import { useServices } from '../../../hooks/useServices';
import { useCatalogIndex, useDeviceStore, useShowToast } from '../../../hooks/useStores';
import { createStylesHook } from '../../../hooks/useTheme';
import { RADII, SPACING } from '../../../styles/tokens';

const HOST_NAMES = { youtube: 'YouTube', vimeo: 'Vimeo' };

/** No player is mounted, and no video site is contacted, until the visitor taps a video. */
export function VideoSection({ place }) {
  const styles = useStyles();
  const { VideoPlayer } = useServices();
  const videos = useCatalogIndex().getVideos(place.id);
  const isConnected = useDeviceStore((state) => state.isConnected);
  const showToast = useShowToast();
  const [playingVideo, setPlayingVideo] = useState(null);

  // A screen under another stays mounted, and its player would keep playing.
  useFocusEffect(useCallback(() => () => setPlayingVideo(null), []));
  if (playingVideo && !isConnected) setPlayingVideo(null);
  if (videos.length === 0) return null;

  function handlePlay(video) {
    if (isConnected) setPlayingVideo(video);
    else showToast({ message: NEEDS_CONNECTION, isError: true });
  }

  function handleError() {
    setPlayingVideo(null);
    showToast({ message: 'Couldn’t load that video.', isError: true });
  }

  const thumbnail = (
    <View style={styles.thumbnail}>
      <PlaceImage place={place} style={styles.image} />
      <View style={styles.playMark}>
        <Icon name={isConnected ? 'play' : 'cloud-offline'} size={16} color="onHeader" />
      </View>
    </View>
  );

  return (
    <Section title="Videos">
      <View style={styles.list}>
        {videos.map((video, videoIndex) =>
          video === playingVideo ? (
            <View key={videoIndex} style={styles.playing}>
              <View style={styles.player}>
                <VideoPlayer video={video} onError={handleError} />
              </View>
              <ThemedText variant="rowTitle">{video.title}</ThemedText>
            </View>
          ) : (
            <ListRow
              key={videoIndex}
              leading={thumbnail}
              title={video.title}
              subtitle={isConnected ? `Play from ${HOST_NAMES[video.host]}` : NEEDS_CONNECTION}
              onPress={() => handlePlay(video)}
            />
          ),
        )}
      </View>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { marginVertical: -SPACING.md },
  thumbnail: { alignItems: 'center', justifyContent: 'center' },
  image: { width: 104, height: 64, borderRadius: RADII.control },
  playMark: {
    position: 'absolute',
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.scrim,
  },
  playing: { gap: SPACING.sm, paddingVertical: SPACING.md },
  player: {
    height: 210,
    borderRadius: RADII.control,
    backgroundColor: colors.header,
    overflow: 'hidden',
  },
}));
