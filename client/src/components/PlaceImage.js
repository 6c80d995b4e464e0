import { Image } from 'expo-image';
import { useState } from 'react';
import { useServices } from '../hooks/useServices';
import { useCatalogIndex } from '../hooks/useStores';
import { getPlaceArtwork } from '../utils/artwork';

/**
 * Shows `photoUrl`, by default the first photo's thumbnail. The place's artwork shows without a
 * photo, while one loads and when it fails.
 */
export function PlaceImage({ place, photoUrl, onError, style }) {
  const { catalogApi } = useServices();
  const catalogIndex = useCatalogIndex();
  const [failedUrl, setFailedUrl] = useState(null);
  const url = photoUrl ?? catalogIndex.getPhotos(place.id)[0]?.thumbnailUrl;
  const artwork = getPlaceArtwork(place);
  const hasPhoto = Boolean(url) && url !== failedUrl;

  function handleError() {
    setFailedUrl(url);
    onError?.();
  }

  return (
    <Image
      alt=""
      aria-hidden
      source={hasPhoto ? { uri: catalogApi.resolveUrl(url) } : artwork}
      placeholder={hasPhoto ? artwork : undefined}
      placeholderContentFit="cover"
      cachePolicy="memory-disk"
      contentFit="cover"
      recyclingKey={place.id}
      onError={handleError}
      style={style}
    />
  );
}
