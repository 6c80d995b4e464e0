import { useNavigation } from '@react-navigation/native';
import { createStylesHook } from '../hooks/useTheme';
import { RADII, SPACING } from '../styles/tokens';
import { IconText } from './IconText';
import { Touchable } from './Touchable';

/** Shows the note of a favorite, and opens its editor. */
export function NoteButton({ favorite, ...touchableProps }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityHint={`Edits your note for ${favorite.placeName}`}
      onPress={() => navigation.navigate('Note', { placeId: favorite.placeId })}
      style={styles.button}
      {...touchableProps}
    >
      <IconText
        icon="create-outline"
        color={favorite.note ? 'text' : 'link'}
        weight={favorite.note ? 'regular' : 'semibold'}
      >
        {favorite.note || 'Add a note'}
      </IconText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    justifyContent: 'center',
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.subtle,
  },
}));
