import { NearMeButton } from '../../../components/NearMe';
import { SwitchRow } from '../../../components/SwitchRow';
import { TabScreen } from '../../../components/TabScreen';
import { BAR_FONT_SCALE } from '../../../styles/tokens';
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
          maxFontSizeMultiplier={BAR_FONT_SCALE}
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
