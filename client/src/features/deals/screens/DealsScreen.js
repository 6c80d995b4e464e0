import { listActiveCoupons } from '@kakou/core';
import { useMemo } from 'react';
import { CardList } from '../../../components/CardList';
import { MessageView } from '../../../components/MessageView';
import { ResultCount } from '../../../components/ResultCount';
import { TabScreen } from '../../../components/TabScreen';
import { useCatalogIndex, useToday } from '../../../hooks/useStores';
import { useVisitDays } from '../../../hooks/useVisitDays';
import { formatCount } from '../../../utils/formatNumbers';
import { DealCard } from '../components/DealCard';

export function DealsScreen({ navigation }) {
  return (
    <TabScreen title="Deals" subtitle="Coupons from print and online. We earn nothing from them.">
      <DealList onBrowse={() => navigation.navigate('Activities')} />
    </TabScreen>
  );
}

function DealList({ onBrowse }) {
  const catalogIndex = useCatalogIndex();
  const today = useToday();
  const days = useVisitDays();
  const coupons = useMemo(() => listActiveCoupons(catalogIndex, today), [catalogIndex, today]);

  return (
    <CardList
      isInTab
      data={coupons}
      keyExtractor={(coupon) => coupon.id}
      renderItem={({ item }) => <DealCard coupon={item} days={days} />}
      header={
        coupons.length > 0 && (
          <ResultCount text={`${formatCount(coupons.length, 'deal')}, ending soonest first`} />
        )
      }
      emptyView={
        <MessageView
          scene="market"
          title="No deals right now"
          text="New coupons arrive with each update."
          actionLabel="Browse activities"
          onAction={onBrowse}
        />
      }
    />
  );
}
