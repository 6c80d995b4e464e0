import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { useRemoveFavorite } from '../../../hooks/useRemoveFavorite';
import { useRunAction } from '../../../hooks/useRunAction';
import { useServices } from '../../../hooks/useServices';
import { useFavoriteStore, useShowToast } from '../../../hooks/useStores';
import { findFavorite } from '../../../stores/favoriteStore';

export function SaveButton({ place, style }) {
  const navigation = useNavigation();
  const { clock, dialogs, haptics } = useServices();
  const favorite = useFavoriteStore((state) => findFavorite(state, place.id));
  const saveFavorite = useFavoriteStore((state) => state.saveFavorite);
  const removeFavorite = useRemoveFavorite();
  const runAction = useRunAction();
  const showToast = useShowToast();

  async function handleSave() {
    const savedAt = clock.getNow().toISOString();
    const newFavorite = { placeId: place.id, placeName: place.name, note: '', savedAt };
    if (!(await runAction(() => saveFavorite(newFavorite)))) return;
    haptics.notifySuccess();
    showToast({
      message: 'Added to Saved',
      actionLabel: 'Add a note',
      onAction: () => navigation.navigate('Note', { placeId: place.id }),
    });
  }

  async function handleUnsave() {
    const isConfirmed =
      !favorite.note ||
      (await dialogs.confirm({
        title: 'Remove from Saved?',
        message: 'Your note for this place will be deleted too.',
        confirmLabel: 'Remove',
        cancelLabel: 'Keep',
        isDestructive: true,
      }));
    if (isConfirmed) removeFavorite(favorite);
  }

  return (
    <Button
      variant="subtle"
      label={favorite ? 'Saved' : 'Save'}
      icon={favorite ? 'bookmark' : 'bookmark-outline'}
      onPress={favorite ? handleUnsave : handleSave}
      style={style}
    />
  );
}
