import { useNavigation } from '@react-navigation/native';
import { MessageView } from './MessageView';

export function NoGroupMessage() {
  const navigation = useNavigation();
  return (
    <MessageView
      scene="beach-lagoon"
      title="Add at least one person"
      text="A name and an age are enough to start."
      actionLabel="Add a person"
      actionIcon="add"
      onAction={() => navigation.navigate('MemberForm')}
    />
  );
}
