import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { ThemedText } from '../../../components/ThemedText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useRunAction } from '../../../hooks/useRunAction';
import { useDeletionStore } from '../../../hooks/useStores';

function describeRequest({ status, reference }) {
  if (status === 'acknowledged') {
    return {
      tone: 'success',
      icon: 'checkmark-circle',
      title: 'Request received',
      lines: [`Your reference is ${reference}.`],
    };
  }
  return {
    icon: 'time-outline',
    title: 'Request queued',
    lines: ['We’ll send it as soon as we can reach the server.'],
  };
}

export function ServerDeletionSection() {
  const { request, isSending, requestDeletion } = useDeletionStore();
  const runAction = useRunAction();
  const notice = request && !isSending ? describeRequest(request) : null;
  useAnnouncement(notice && `${notice.title}. ${notice.lines[0]}`);

  return (
    <Section title="On our server">
      <ThemedText color="secondary">
        There are no accounts. A deletion request sends this app’s random install ID, and nothing
        else.
      </ThemedText>
      {notice && <Notice {...notice} />}
      {request?.status !== 'acknowledged' && (
        <Button
          label={notice ? 'Try sending now' : 'Request server-side deletion'}
          variant="subtle"
          icon="cloud-outline"
          isBusy={isSending}
          onPress={() => runAction(requestDeletion)}
        />
      )}
    </Section>
  );
}
