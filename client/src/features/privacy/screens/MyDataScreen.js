import { ScrollBody } from '../../../components/ScrollBody';
import { StackScreen } from '../../../components/StackScreen';
import { CreditsSection, PrivacySection } from '../components/PrivacySection';
import { ServerDeletionSection } from '../components/ServerDeletionSection';
import { StoredDataSection } from '../components/StoredDataSection';

export function MyDataScreen({ route }) {
  const isPrivacyFirst = route.params?.section === 'privacy';
  return (
    <StackScreen title="My Data">
      <ScrollBody>
        {isPrivacyFirst && <PrivacySection />}
        <StoredDataSection />
        <ServerDeletionSection />
        {!isPrivacyFirst && <PrivacySection />}
        <CreditsSection />
      </ScrollBody>
    </StackScreen>
  );
}
