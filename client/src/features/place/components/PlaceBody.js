import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconText } from '../../../components/IconText';
import { NoteButton } from '../../../components/NoteButton';
import { Notice } from '../../../components/Notice';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { ThemedText } from '../../../components/ThemedText';
import { useLinks } from '../../../hooks/useLinks';
import { useFavoriteStore } from '../../../hooks/useStores';
import { createStylesHook } from '../../../hooks/useTheme';
import { findFavorite } from '../../../stores/favoriteStore';
import { RADII, SPACING } from '../../../styles/tokens';
import { formatDate } from '../../../utils/formatDates';
import { CouponSection } from './CouponSection';
import { HoursSection } from './HoursSection';
import { LimitsSection } from './LimitsSection';
import { PlaceFacts } from './PlaceFacts';
import { PlaceHeading } from './PlaceHeading';
import { OtherNotices, UrgentNotices } from './PlaceNotices';
import { PriceTable } from './PriceTable';
import { VideoSection } from './VideoSection';

function FavoriteNote({ placeId }) {
  const favorite = useFavoriteStore((state) => findFavorite(state, placeId));
  return favorite && <NoteButton favorite={favorite} />;
}

export function PlaceBody({ place }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { callPhone } = useLinks();

  return (
    <View style={styles.body}>
      <PlaceHeading place={place} />
      <OfflineBanner style={styles.offlineBanner} />
      <UrgentNotices place={place} />
      <PlaceFacts place={place} />
      {place.description ? <ThemedText>{place.description}</ThemedText> : null}
      <Row>
        <Button
          label="Add to trip"
          variant="subtle"
          icon="calendar-outline"
          onPress={() => navigation.navigate('StopForm', { placeId: place.id })}
          style={styles.button}
        />
        {place.phone ? (
          <Button
            label="Call"
            variant="subtle"
            icon="call-outline"
            onPress={() => callPhone(place.phone)}
            style={styles.button}
          />
        ) : null}
      </Row>
      <FavoriteNote placeId={place.id} />
      <PriceTable place={place} />
      <CouponSection place={place} />
      <HoursSection place={place} />
      {place.tips ? (
        <Section title="Tips">
          <Notice tone="neutral" icon="bulb-outline" lines={[place.tips]} />
        </Section>
      ) : null}
      <OtherNotices place={place} />
      <LimitsSection place={place} />
      <VideoSection place={place} />
      <IconText icon={place.verifiedOn ? 'checkmark-done' : 'information-circle-outline'}>
        {place.verifiedOn ? `Checked ${formatDate(place.verifiedOn)}` : 'Not checked on site'}
      </IconText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  body: {
    gap: SPACING.md + 2,
    marginTop: -RADII.sheet,
    padding: SPACING.xl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  offlineBanner: { marginHorizontal: 0, marginTop: 0 },
  button: { flexGrow: 1 },
}));
