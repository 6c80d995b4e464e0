import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AvatarStack } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Row';
import { SceneImage } from '../../../components/SceneImage';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { useParticipants } from '../../../hooks/useParticipants';
import { useTrip } from '../../../hooks/useStores';
import { createStylesHook, useTheme } from '../../../hooks/useTheme';
import { RADII, SPACING } from '../../../styles/tokens';
import { describeMatchCount } from '../../../utils/describeGroup';
import { formatTripDates } from '../../../utils/formatDates';
import { formatPeopleCount } from '../../../utils/formatNumbers';
import { ItineraryRow } from './ItineraryRow';

export function TripCard({ matchCount }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const participants = useParticipants();
  const trip = useTrip();
  const isShortScreen = useIsShortScreen();
  const hasGroup = participants.length > 0;

  return (
    <View style={styles.card}>
      <View style={[styles.hero, isShortScreen && styles.shortHero]}>
        <SceneImage scene="coast-sail" style={StyleSheet.absoluteFill} />
        <LinearGradient
          colors={[colors.scrim, colors.scrimClear]}
          locations={[0.15, 0.65]}
          start={{ x: 0, y: 0.7 }}
          end={{ x: 1, y: 0.3 }}
          style={StyleSheet.absoluteFill}
        />
        <Row isSpread>
          <Chip
            icon="calendar-outline"
            label={trip ? formatTripDates(trip) : 'Add trip dates'}
            accessibilityHint="Opens Trip Dates"
            onPress={() => navigation.navigate('TripDates')}
          />
          {hasGroup && (
            <Touchable
              aria-label={`Edit your group: ${formatPeopleCount(participants.length)}`}
              onPress={() => navigation.navigate('FamilyGroup')}
              style={styles.group}
            >
              <AvatarStack members={participants} size={isShortScreen ? 26 : 32} />
            </Touchable>
          )}
        </Row>
        <View style={styles.callToAction}>
          <ThemedText
            variant={isShortScreen ? 'section' : 'header'}
            color="onHeader"
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {hasGroup
              ? describeMatchCount(matchCount, participants)
              : 'Find what all of you can do'}
          </ThemedText>
          <Button
            label={hasGroup ? 'See what fits' : 'Tell us who’s coming'}
            trailingIcon="arrow-forward"
            onPress={() => navigation.navigate(hasGroup ? 'FamilyResults' : 'FamilyGroup')}
          />
        </View>
      </View>
      <ItineraryRow />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: RADII.card, backgroundColor: colors.card, overflow: 'hidden' },
  hero: {
    minHeight: 248,
    justifyContent: 'space-between',
    gap: SPACING.lg,
    padding: SPACING.lg - 2,
    backgroundColor: colors.header,
  },
  shortHero: { minHeight: 0, gap: SPACING.sm },
  group: { alignItems: 'flex-end', justifyContent: 'center' },
  callToAction: { gap: SPACING.sm + 2 },
  title: { maxWidth: '60%' },
}));
