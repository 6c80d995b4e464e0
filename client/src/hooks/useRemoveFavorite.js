import { useOfferUndo } from './useOfferUndo';
import { useRunAction } from './useRunAction';
import { useStores } from './useStores';

function describeRemoval(favorites) {
  const subject = favorites.length === 1 ? favorites[0].placeName : `${favorites.length} places`;
  const noteCount = favorites.filter(({ note }) => note).length;
  return `Removed ${subject}${noteCount > 0 ? ` and your ${noteCount === 1 ? 'note' : 'notes'}` : ''}`;
}

/**
 * Returns `removeFavorite(favorite)`, which resolves to whether it succeeded. Removals in a row
 * share one Undo, so that a second swipe does not take away the first note's.
 */
export function useRemoveFavorite() {
  const stores = useStores();
  const runAction = useRunAction();
  const offerUndo = useOfferUndo();

  return async function removeFavorite(favorite) {
    const { deleteFavorite, saveFavorite } = stores.favorites.getState();
    if (!(await runAction(() => deleteFavorite(favorite.placeId)))) return false;

    const removedFavorites = [...(stores.toast.getState().toast?.removedFavorites ?? []), favorite];
    offerUndo({ message: describeRemoval(removedFavorites), removedFavorites }, () =>
      Promise.all(removedFavorites.map(saveFavorite)),
    );
    return true;
  };
}
