import { useNavigation } from '@react-navigation/native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../hooks/useTheme';
import { RADII, SPACING } from '../../../styles/tokens';

const SHORTCUTS = [
  { label: 'Family Search', icon: 'people-outline', screen: 'FamilyGroup' },
  { label: 'Activities', icon: 'compass-outline', screen: 'Activities' },
  { label: 'Food', icon: 'restaurant-outline', screen: 'Food' },
  { label: 'Deals', icon: 'pricetag-outline', screen: 'Deals' },
];

export function Shortcuts() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row>
      {SHORTCUTS.map(({ label, icon, screen }) => (
        <Touchable key={screen} onPress={() => navigation.navigate(screen)} style={styles.shortcut}>
          <Icon name={icon} size={24} color="primary" />
          <ThemedText variant="badge">{label}</ThemedText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  shortcut: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: SPACING.xs,

    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.card,
  },
}));
