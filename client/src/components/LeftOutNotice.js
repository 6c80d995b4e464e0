import { useGroupStore } from '../hooks/useStores';
import { joinNicknames } from '../utils/formatText';
import { Notice } from './Notice';

/** Belongs on every screen whose results or totals depend on who is going. */
export function LeftOutNotice() {
  const { members, excludedIds, setExcludedIds } = useGroupStore();
  const excludedMembers = members.filter((member) => excludedIds.includes(member.id));
  if (excludedMembers.length === 0) return null;
  return (
    <Notice
      icon="person-remove-outline"
      title={`Without ${joinNicknames(excludedMembers)}`}
      actionLabel="Bring everyone back"
      onAction={() => setExcludedIds([])}
    />
  );
}
