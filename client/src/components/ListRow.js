import { View } from 'react-native';
import { createStylesHook } from '../hooks/useTheme';
import { SPACING } from '../styles/tokens';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export function IconTile({ icon, color = 'primary' }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={icon} color={color} />
    </View>
  );
}

/** A row of a RowGroup. With `onPress` it is a button, and shows a chevron unless `trailing`. */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  trailing,
  children,
  onPress,
  ...rowProps
}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.row} onPress={onPress} {...rowProps}>
      {icon ? <IconTile icon={icon} /> : leading}
      <View style={styles.body}>
        <ThemedText variant="rowTitle">{title}</ThemedText>
        {subtitle ? (
          <ThemedText variant="secondary" color="secondary">
            {subtitle}
          </ThemedText>
        ) : null}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" color="secondary" />)}
    </Container>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  body: { flex: 1, gap: 2 },
  tile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACING.md,
    backgroundColor: colors.subtle,
  },
}));
