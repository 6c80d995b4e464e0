import { View } from 'react-native';
import { createStylesHook } from '../hooks/useTheme';
import { RADII } from '../styles/tokens';
import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { Row } from './Row';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** One checkbox per member. `onChange` receives the new list of excluded ids. */
export function MemberToggles({ members, excludedIds, onChange }) {
  const styles = useStyles();
  return (
    <Row gap="xs">
      {members.map((member) => {
        const isGoing = !excludedIds.includes(member.id);
        const nextIds = isGoing
          ? [...excludedIds, member.id]
          : excludedIds.filter((id) => id !== member.id);
        return (
          <Touchable
            key={member.id}
            role="checkbox"
            aria-checked={isGoing}
            aria-label={`${member.nickname} is going`}
            onPress={() => onChange(nextIds)}
            style={styles.toggle}
          >
            <View>
              <Avatar member={member} size={40} style={!isGoing && styles.excludedAvatar} />
              <View style={styles.mark}>
                <Icon
                  name={isGoing ? 'checkmark-circle' : 'remove-circle'}
                  size={17}
                  color={isGoing ? 'success' : 'secondary'}
                />
              </View>
            </View>
            <ThemedText
              variant="badge"
              color={isGoing ? 'text' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={!isGoing && styles.excludedName}
            >
              {member.nickname}
            </ThemedText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  toggle: {
    width: 56,
    alignItems: 'center',
    gap: 2,
  },
  excludedAvatar: { opacity: 0.4 },
  excludedName: { textDecorationLine: 'line-through' },
  mark: {
    position: 'absolute',
    right: -5,
    bottom: -2,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
}));
