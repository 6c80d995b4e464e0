import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { NoteButton } from '../../../components/NoteButton';
import { PlaceRow } from '../../../components/PlaceRow';
import { Row } from '../../../components/Row';
import { ThemedText } from '../../../components/ThemedText';
import { useRemoveFavorite } from '../../../hooks/useRemoveFavorite';
import { useCatalogIndex } from '../../../hooks/useStores';
import { createStylesHook } from '../../../hooks/useTheme';
import { RADII, SPACING } from '../../../styles/tokens';

const DELETE_ACTIONS = [{ name: 'delete', label: 'Remove from Saved' }];

function DeleteHint() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.deleteHint}>
      <Icon name="trash" size={22} color="error" />
      <ThemedText variant="badge" color="error">
        Delete
      </ThemedText>
    </View>
  );
}

export function FavoriteRow({ favorite, days }) {
  const styles = useStyles();
  const place = useCatalogIndex().getPlace(favorite.placeId);
  const removeFavorite = useRemoveFavorite();
  const swipeableRef = useRef(null);

  async function handleDelete() {
    if (!(await removeFavorite(favorite))) swipeableRef.current?.close();
  }

  const deleteActionProps = {
    accessibilityActions: DELETE_ACTIONS,
    onAccessibilityAction: handleDelete,
  };

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={80}
      renderRightActions={() => <DeleteHint />}
      onSwipeableOpen={handleDelete}
    >
      {place ? (
        <PlaceRow place={place} days={days} {...deleteActionProps}>
          <NoteButton favorite={favorite} />
        </PlaceRow>
      ) : (
        <Card style={styles.unlistedCard}>
          <Row isSpread style={styles.unlistedTitle}>
            <ThemedText variant="rowTitle">{favorite.placeName}</ThemedText>
            <Badge tone="warning" icon="eye-off" label="No longer listed" />
          </Row>
          <NoteButton favorite={favorite} {...deleteActionProps} />
        </Card>
      )}
    </Swipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  unlistedCard: { paddingHorizontal: SPACING.md - 2, paddingVertical: SPACING.md - 2 },
  unlistedTitle: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  deleteHint: {
    width: 104,
    marginLeft: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.errorFill,
  },
}));
