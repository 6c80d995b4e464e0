import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { CouponDetails } from '../../../components/CouponDetails';
import { SafetyBadges } from '../../../components/PlaceBadges';
import { PlaceImage } from '../../../components/PlaceImage';
import { Row } from '../../../components/Row';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { useCatalogIndex } from '../../../hooks/useStores';
import { createStylesHook } from '../../../hooks/useTheme';
import { RADII, SPACING } from '../../../styles/tokens';
import { describeCoupon, describeSaving } from '../../../utils/describeCoupon';

const NOTCH_SIZE = 18;

export function DealCard({ coupon, days }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const catalogIndex = useCatalogIndex();
  const place = catalogIndex.getPlace(coupon.placeId);

  return (
    <Touchable
      onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
      style={styles.card}
    >
      <View style={styles.top}>
        <PlaceImage place={place} style={styles.image} />
        <View style={styles.body}>
          <ThemedText variant="section" color="warning">
            {describeSaving(coupon)}
          </ThemedText>
          <ThemedText variant="rowTitle">{place.name}</ThemedText>
          <ThemedText variant="secondary" color="secondary">
            {describeCoupon(catalogIndex, coupon)}
          </ThemedText>
        </View>
      </View>
      <View style={styles.perforation}>
        <View style={styles.notch} />
        <View style={styles.line} />
        <View style={styles.notch} />
      </View>
      <Row gap="xs" style={styles.stub}>
        <CouponDetails coupon={coupon} />
        <SafetyBadges place={place} days={days} />
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: RADII.card, backgroundColor: colors.card },
  top: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md, paddingBottom: SPACING.xs },
  image: { width: 84, height: 84, borderRadius: RADII.control },
  body: { flex: 1 },
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginHorizontal: -NOTCH_SIZE / 2,
  },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.divider },
  stub: { padding: SPACING.md, paddingTop: SPACING.xs },
}));
