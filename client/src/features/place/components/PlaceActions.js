import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { useLinks } from '../../../hooks/useLinks';
import { useCatalogIndex, useDeviceStore } from '../../../hooks/useStores';
import { SPACING } from '../../../styles/tokens';
import { SaveButton } from './SaveButton';

export function PlaceActions({ place }) {
  const navigation = useNavigation();
  const { openWebPage } = useLinks();
  const isConnected = useDeviceStore((state) => state.isConnected);
  const offerings = useCatalogIndex().getOfferings(place.id);
  const bookingUrl = offerings[0]?.bookingUrl ?? place.bookingUrl;

  // With several operators the visitor chooses one first. Offline, openWebPage explains.
  function handleBook() {
    if (offerings.length > 1 && isConnected)
      navigation.navigate('PriceCompare', { placeId: place.id });
    else openWebPage(bookingUrl);
  }

  return (
    <ActionBar>
      <SaveButton place={place} style={styles.button} />
      <Button
        label="Navigate"
        icon="navigate-outline"
        variant={bookingUrl ? 'subtle' : 'accent'}
        onPress={() => navigation.navigate('Directions', { placeId: place.id })}
        style={[styles.button, !bookingUrl && styles.mainButton]}
      />
      {bookingUrl && (
        <Button
          label={place.kind === 'food' ? 'Reserve' : 'Book'}
          onPress={handleBook}
          style={[styles.button, styles.mainButton]}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  mainButton: { flexGrow: 4 },
});
