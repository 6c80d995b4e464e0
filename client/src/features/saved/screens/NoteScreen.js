import { MAX_NOTE_LENGTH } from '@kakou/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { ScrollBody } from '../../../components/ScrollBody';
import { StackScreen } from '../../../components/StackScreen';
import { TextField } from '../../../components/TextField';
import { useFormScreen } from '../../../hooks/useFormScreen';
import { useRemoveFavorite } from '../../../hooks/useRemoveFavorite';
import { useFavoriteStore, useStores } from '../../../hooks/useStores';
import { findFavorite } from '../../../stores/favoriteStore';
import { formatCount } from '../../../utils/formatNumbers';

export function NoteScreen({ navigation, route }) {
  const stores = useStores();
  const saveFavorite = useFavoriteStore((state) => state.saveFavorite);
  const removeFavorite = useRemoveFavorite();
  const [favorite] = useState(() =>
    findFavorite(stores.favorites.getState(), route.params.placeId),
  );
  const [text, setText] = useState(favorite.note);

  const note = text.trim();
  const hasChanges = note !== favorite.note;
  const { isSaving, submitForm } = useFormScreen({ hasChanges });
  const characterCount = [...note].length;
  const excessCount = characterCount - MAX_NOTE_LENGTH;
  const error =
    excessCount > 0 &&
    `A note holds ${MAX_NOTE_LENGTH} characters. Remove ${formatCount(excessCount, 'character')}.`;

  function handleSave() {
    if (!error) submitForm(() => saveFavorite({ ...favorite, note }));
  }

  async function handleRemove() {
    if (await removeFavorite(favorite)) navigation.goBack();
  }

  return (
    <StackScreen
      title="Your note"
      subtitle={favorite.placeName}
      footer={
        <Button
          label="Save note"
          isBusy={isSaving}
          disabled={Boolean(error)}
          onPress={handleSave}
          style={styles.save}
        />
      }
    >
      <ScrollBody>
        <FormField
          label="Note"
          hint={`${characterCount} of ${MAX_NOTE_LENGTH} characters`}
          error={error}
        >
          <TextField
            label="Note"
            placeholder="Bring cash. Go early for parking."
            multiline
            autoFocus
            value={text}
            hasError={Boolean(error)}
            onChangeText={setText}
          />
        </FormField>
        {!hasChanges && (
          <Button
            label="Remove from Saved"
            variant="danger"
            icon="trash-outline"
            onPress={handleRemove}
          />
        )}
      </ScrollBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  save: { flex: 1 },
});
