import { View } from 'react-native';
import { useMembers } from '../hooks/useStores';
import { createStylesHook, useTheme } from '../hooks/useTheme';
import { RADII } from '../styles/tokens';
import { ThemedText } from './ThemedText';

const MAX_STACKED_COUNT = 5;

function InitialCircle({ text, color, size, style }) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: color }, style]}
    >
      <ThemedText
        variant={size < 40 ? 'badge' : 'rowTitle'}
        weight="bold"
        color="onAccent"
        maxFontSizeMultiplier={1}
      >
        {text}
      </ThemedText>
    </View>
  );
}

/** The color follows the member's position in the group, so it is the same on every screen. */
export function Avatar({ member, size = 44, style }) {
  const { avatars } = useTheme().colors;
  const memberIndex = useMembers().findIndex(({ id }) => id === member.id);
  const [initial] = member.nickname.replace(/^[ʻ'‘’"“]+(?=.)/, '');
  const color = avatars.at(memberIndex % avatars.length);
  return <InitialCircle text={initial.toUpperCase()} color={color} size={size} style={style} />;
}

export function AvatarStack({ members, size = 30 }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const shownCount = members.length > MAX_STACKED_COUNT ? MAX_STACKED_COUNT - 1 : members.length;
  return (
    <View style={styles.stack}>
      {members.slice(0, shownCount).map((member) => (
        <Avatar key={member.id} member={member} size={size} style={styles.stacked} />
      ))}
      {shownCount < members.length && (
        <InitialCircle
          text={`+${members.length - shownCount}`}
          color={colors.onHeaderSecondary}
          size={size}
          style={styles.stacked}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  stack: { flexDirection: 'row', paddingLeft: 6 },
  stacked: { marginLeft: -6, borderWidth: 2, borderColor: colors.card },
}));
