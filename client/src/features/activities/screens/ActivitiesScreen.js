import { NearMeButton } from '../../../components/NearMe';
import { SwitchRow } from '../../../components/SwitchRow';
import { TabScreen } from '../../../components/TabScreen';
import { ActivityList } from '../components/ActivityList';
import { useGroupFilter } from '../hooks/useGroupFilter';

export function ActivitiesScreen({ navigation }) {
  const groupFilter = useGroupFilter();

  function handleToggle(isOn) {
    groupFilter.setIsOn(isOn);
    if (!groupFilter.isAvailable) navigation.navigate('FamilyGroup');
  }

  return (
    <TabScreen
      title="Activities"
      action={<NearMeButton />}
      headerControl={
        <SwitchRow
          icon="people"
          title="Fits my group and dates"
          subtitle={groupFilter.summary || 'Tell us who’s coming'}
          value={groupFilter.isOn}
          onChange={handleToggle}
        />
      }
    >
      <ActivityList groupFilter={groupFilter} />
    </TabScreen>
  );
}
