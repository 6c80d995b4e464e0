import { Image } from 'expo-image';
import { getSceneArtwork } from '../utils/artwork';

/** A decorative illustration from the artwork set. */
export function SceneImage({ scene, ...imageProps }) {
  return (
    <Image
      alt=""
      aria-hidden
      source={getSceneArtwork(scene)}
      cachePolicy="memory-disk"
      contentFit="cover"
      {...imageProps}
    />
  );
}
