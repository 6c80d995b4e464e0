import { useNavigation } from '@react-navigation/native';
import { useCatalogIndex } from '../hooks/useStores';
import { MessageView } from './MessageView';
import { ScrollBody } from './ScrollBody';
import { StackScreen } from './StackScreen';

/** Calls `children(place)`. An update can remove a place while its screen is open. */
export function PlaceGate({ placeId, children }) {
  const navigation = useNavigation();
  const place = useCatalogIndex().getPlace(placeId);
  if (place) return children(place);
  return (
    <StackScreen title="Place">
      <ScrollBody>
        <MessageView
          scene="red-dirt-road"
          title="No longer listed"
          text="This place has closed or left the guide. If you saved it, your note is still in Saved."
          actionLabel="Go back"
          onAction={() => navigation.goBack()}
        />
      </ScrollBody>
    </StackScreen>
  );
}
