import { getHawaiiTime } from '@kakou/core';
import { NearMeButton } from '../../../components/NearMe';
import { SwitchRow } from '../../../components/SwitchRow';
import { TabScreen } from '../../../components/TabScreen';
import { useDeviceStore, useFilterStore } from '../../../hooks/useStores';
import { BAR_FONT_SCALE } from '../../../styles/tokens';
import { formatTime } from '../../../utils/formatDates';
import { FoodList } from '../components/FoodList';

function OpenNowSwitch(switchProps) {
  const time = useDeviceStore((state) => getHawaiiTime(state.now));
  return (
    <SwitchRow
      icon="time"
      maxFontSizeMultiplier={BAR_FONT_SCALE}
      title="Open now"
      subtitle={`It’s ${formatTime(time)} on Kauaʻi`}
      {...switchProps}
    />
  );
}

export function FoodScreen() {
  const filters = useFilterStore((state) => state.foodFilters);
  const updateFilters = useFilterStore((state) => state.updateFoodFilters);
  return (
    <TabScreen
      title="Food"
      action={<NearMeButton />}
      headerControl={
        <OpenNowSwitch
          value={filters.isOpenNow}
          onChange={(isOpenNow) => updateFilters({ isOpenNow })}
        />
      }
    >
      <FoodList filters={filters} onChangeFilters={updateFilters} />
    </TabScreen>
  );
}
