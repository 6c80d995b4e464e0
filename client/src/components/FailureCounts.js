import { formatActivityCount } from '../utils/formatNumbers';
import { RowGroup } from './Card';
import { ListRow } from './ListRow';

const RULE_ROWS = {
  minAge: { icon: 'happy-outline', title: 'Minimum age' },
  maxAge: { icon: 'hourglass-outline', title: 'Maximum age' },
  minHeight: { icon: 'resize-outline', title: 'Minimum height' },
  heightNeeded: { icon: 'help-circle-outline', title: 'Height needed' },
  minWeight: { icon: 'scale-outline', title: 'Minimum weight' },
  maxWeight: { icon: 'scale-outline', title: 'Weight limit' },
  weightNeeded: { icon: 'help-circle-outline', title: 'Weight needed' },
  pregnancy: { icon: 'heart-outline', title: 'Not during pregnancy' },
  mobility: { icon: 'accessibility-outline', title: 'Mobility' },
  tripDates: { icon: 'calendar-outline', title: 'Not on your dates' },
};

/** Lists how many activities each rule excludes, the largest count first. */
export function FailureCounts({ failureCounts }) {
  const entries = Object.entries(failureCounts).sort((first, second) => second[1] - first[1]);
  return (
    <RowGroup>
      {entries.map(([rule, count]) => (
        <ListRow
          key={rule}
          {...RULE_ROWS[rule]}
          subtitle={`Rules out ${formatActivityCount(count)}`}
        />
      ))}
    </RowGroup>
  );
}
