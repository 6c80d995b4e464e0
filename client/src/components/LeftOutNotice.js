import { isAdult } from '@kakou/core';
import { useGroupStore } from '../hooks/useStores';
import { joinNicknames } from '../utils/formatText';
import { Notice } from './Notice';

/** Belongs on every screen whose results or totals depend on who is going. */
export function LeftOutNotice() {
  const { members, excludedIds, setExcludedIds } = useGroupStore();
  const excludedMembers = members.filter((member) => excludedIds.includes(member.id));
  if (excludedMembers.length === 0) return null;
  const hasAdultGoing = members.some(
    (member) => isAdult(member) && !excludedIds.includes(member.id),
  );
  return (
    <Notice
      icon="person-remove-outline"
      title={`Without ${joinNicknames(excludedMembers)}`}
      lines={hasAdultGoing ? [] : ['No adult is going.']}
      actionLabel="Bring everyone back"
      onAction={() => setExcludedIds([])}
    />
  );
}
