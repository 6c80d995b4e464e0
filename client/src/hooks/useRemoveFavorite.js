import { useRunAction } from './useRunAction';
import { useFavoriteStore, useShowToast } from './useStores';

/** Returns `removeFavorite(favorite)`, which offers Undo and resolves to whether it succeeded. */
export function useRemoveFavorite() {
  const deleteFavorite = useFavoriteStore((state) => state.deleteFavorite);
  const saveFavorite = useFavoriteStore((state) => state.saveFavorite);
  const showToast = useShowToast();
  const runAction = useRunAction();

  return function removeFavorite(favorite) {
    return runAction(async () => {
      await deleteFavorite(favorite.placeId);
      showToast({
        message: `Removed ${favorite.placeName}${favorite.note ? ' and your note' : ''}`,
        actionLabel: 'Undo',
        onAction: () => runAction(() => saveFavorite(favorite)),
      });
    });
  };
}
