import { HeaderButton } from '../../../components/HeaderButton';
import { TabScreen } from '../../../components/TabScreen';
import { useCatalogIndex } from '../../../hooks/useStores';
import { formatHawaiiDate } from '../../../utils/formatDates';
import { HomeFeed } from '../components/HomeFeed';
import { SearchButton } from '../components/SearchButton';

export function HomeScreen({ navigation }) {
  const publishedAt = useCatalogIndex()?.catalog.meta.publishedAt;
  return (
    <TabScreen
      title="Aloha, Kauaʻi"
      subtitle={publishedAt && `Guide updated ${formatHawaiiDate(publishedAt)}`}
      action={
        <HeaderButton
          icon="person-circle-outline"
          aria-label="Your pass and data"
          onPress={() => navigation.navigate('Welcome')}
        />
      }
      headerControl={<SearchButton onPress={() => navigation.navigate('Search')} />}
    >
      <HomeFeed />
    </TabScreen>
  );
}
