import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { useUnitSystem } from '../../../hooks/useStores';
import { getMeasurementName } from '../../../utils/describeFailure';
import { formatCount, formatHeight, formatWeight } from '../../../utils/formatNumbers';
import { capitalizeText, joinDetails } from '../../../utils/formatText';

const MOBILITY_NAMES = { limited: 'Limited mobility', wheelchair: 'Wheelchair' };

/** `neededRules` are the measurements whose absence excludes activities. */
export function MemberRow({ member, neededRules, onPress }) {
  const unitSystem = useUnitSystem();
  const details = joinDetails([
    member.ageYears === 0 ? 'Under 1' : formatCount(member.ageYears, 'year'),
    member.heightCm && formatHeight(member.heightCm, unitSystem),
    member.weightKg && formatWeight(member.weightKg, unitSystem),
    member.pregnant && 'Pregnant',
    MOBILITY_NAMES[member.mobility],
  ]);
  return (
    <ListRow
      leading={<Avatar member={member} />}
      title={member.nickname}
      subtitle={details}
      onPress={onPress}
    >
      {neededRules.length > 0 && (
        <Row gap="xs">
          {neededRules.map((rule) => (
            <Badge
              key={rule}
              tone="warning"
              label={`${capitalizeText(getMeasurementName(rule))} needed`}
            />
          ))}
        </Row>
      )}
    </ListRow>
  );
}
