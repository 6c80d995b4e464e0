import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { FocusedStatusBar } from '../../../components/FocusedStatusBar';
import { Row } from '../../../components/Row';
import { SceneImage } from '../../../components/SceneImage';
import { TextButton } from '../../../components/TextButton';
import { ThemedText } from '../../../components/ThemedText';
import { useBottomInsets } from '../../../hooks/useBottomInsets';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { useAccessStore } from '../../../hooks/useStores';
import { createStylesHook, useTheme } from '../../../hooks/useTheme';
import { RADII, SPACING } from '../../../styles/tokens';
import { AccessStatus } from '../components/AccessStatus';
import { Benefits } from '../components/Benefits';
import { PurchaseButtons } from '../components/PurchaseButtons';

export function WelcomeScreen({ navigation }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { aboveHomeBar } = useBottomInsets();
  const isShortScreen = useIsShortScreen();
  const accessKind = useAccessStore((state) => state.access.kind);
  const hasAccess = accessKind !== 'expired';
  const completeWelcome = useAccessStore((state) => state.completeWelcome);

  // After expiry the navigator opens Home by itself, as soon as access returns.
  function openHome() {
    completeWelcome();
    if (hasAccess) navigation.popTo('Tabs');
  }

  return (
    <View style={styles.screen}>
      <FocusedStatusBar barStyle="light" />
      <SceneImage scene="sunset" style={styles.artwork} />
      <LinearGradient
        colors={[colors.scrim, colors.scrimClear]}
        locations={[0, 0.55]}
        style={styles.artwork}
      />
      <ScrollView bounces={false} style={{ marginTop: top }} contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <ThemedText variant="display" color="onHeader" role="heading" maxFontSizeMultiplier={1.4}>
            Kākou
          </ThemedText>
          <ThemedText variant="rowTitle" color="onHeader" maxFontSizeMultiplier={1.4}>
            Kauaʻi, for all of you
          </ThemedText>
        </View>
        <View style={[styles.panel, { paddingBottom: aboveHomeBar }]}>
          <AccessStatus />
          {!isShortScreen && <Benefits />}
          {hasAccess && (
            <Button
              label={navigation.canGoBack() ? 'Back to the guide' : 'Start exploring'}
              variant={accessKind === 'pass' ? 'accent' : 'primary'}
              onPress={openHome}
            />
          )}
          <PurchaseButtons hasPass={accessKind === 'pass'} onPurchased={openHome} />
          <View>
            <ThemedText variant="secondary" color="secondary" style={styles.terms}>
              {accessKind === 'trial'
                ? '24 hours free, then one payment. It does not renew.'
                : 'A pass is one payment. It does not renew.'}
            </ThemedText>
            <Row gap="xxl" style={styles.links}>
              <TextButton label="My Data" onPress={() => navigation.navigate('MyData')} />
              <TextButton
                label="Privacy"
                onPress={() => navigation.navigate('MyData', { section: 'privacy' })}
              />
            </Row>
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  artwork: { position: 'absolute', top: 0, left: 0, right: 0, height: '52%' },
  content: { flexGrow: 1 },
  brand: { flexGrow: 1, minHeight: 130, padding: SPACING.xxl, paddingTop: SPACING.md },
  panel: {
    gap: SPACING.sm,
    padding: SPACING.xxl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  terms: { textAlign: 'center' },
  links: { justifyContent: 'center' },
}));
