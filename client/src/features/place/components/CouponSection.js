import { listPlaceCoupons } from '@kakou/core';
import { View } from 'react-native';
import { CouponDetails } from '../../../components/CouponDetails';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { ThemedText } from '../../../components/ThemedText';
import { useCatalogIndex, useToday } from '../../../hooks/useStores';
import { createStylesHook } from '../../../hooks/useTheme';
import { RADII, SPACING } from '../../../styles/tokens';
import { describeCoupon, describeSaving } from '../../../utils/describeCoupon';

export function CouponSection({ place }) {
  const styles = useStyles();
  const catalogIndex = useCatalogIndex();
  const coupons = listPlaceCoupons(catalogIndex, { placeId: place.id, today: useToday() });
  if (coupons.length === 0) return null;

  return (
    <Section title="Coupons">
      {coupons.map((coupon) => (
        <View key={coupon.id} style={styles.coupon}>
          <ThemedText variant="rowTitle" weight="bold" color="warning">
            {describeSaving(coupon)}
          </ThemedText>
          <ThemedText selectable>{describeCoupon(catalogIndex, coupon)}</ThemedText>
          <Row gap="xs" style={styles.badges}>
            <CouponDetails coupon={coupon} />
          </Row>
        </View>
      ))}
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  coupon: {
    padding: SPACING.lg - 2,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
  badges: { marginTop: SPACING.sm },
}));
