import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../../components/Card';
import { Chip, ChipScroller } from '../../../components/Chip';
import { MessageView } from '../../../components/MessageView';
import { SceneImage } from '../../../components/SceneImage';
import { ScrollBody } from '../../../components/ScrollBody';
import { Section } from '../../../components/Section';
import { StackScreen } from '../../../components/StackScreen';
import { ThemedText } from '../../../components/ThemedText';
import { useCatalogIndex } from '../../../hooks/useStores';
import { RADII, SPACING } from '../../../styles/tokens';

const SCENES_BY_TOPIC = new Map([
  ['ocean safety', 'surf'],
  ['driving', 'red-dirt-road'],
  ['reservations', 'sea-cliffs'],
  ['weather', 'valley-lookout'],
  ['with children', 'beach-lagoon'],
  ['respect for the land', 'heiau'],
]);

export function TipsScreen({ navigation }) {
  const { tips } = useCatalogIndex().catalog;
  const [selectedTopic, setSelectedTopic] = useState(null);
  const topics = [...new Set(tips.map((tip) => tip.topic))];
  const hasSelection = topics.includes(selectedTopic);

  return (
    <StackScreen title="Island tips">
      <ScrollBody>
        {topics.length === 0 ? (
          <MessageView
            scene="park"
            title="No tips yet"
            text="They arrive with an update of the guide."
            actionLabel="Go back"
            onAction={() => navigation.goBack()}
          />
        ) : (
          <ChipScroller>
            <Chip
              role="radio"
              label="All"
              isSelected={!hasSelection}
              onPress={() => setSelectedTopic(null)}
            />
            {topics.map((topic) => (
              <Chip
                key={topic}
                role="radio"
                label={topic}
                isSelected={topic === selectedTopic}
                onPress={() => setSelectedTopic(topic)}
              />
            ))}
          </ChipScroller>
        )}
        {(hasSelection ? [selectedTopic] : topics).map((topic) => (
          <TopicSection
            key={topic}
            topic={topic}
            tips={tips.filter((tip) => tip.topic === topic)}
          />
        ))}
      </ScrollBody>
    </StackScreen>
  );
}

function TopicSection({ topic, tips }) {
  return (
    <Section title={topic}>
      <SceneImage
        scene={SCENES_BY_TOPIC.get(topic.toLowerCase()) ?? 'park'}
        style={styles.picture}
      />
      <RowGroup>
        {tips.map((tip) => (
          <View key={tip.id} style={styles.tip}>
            <ThemedText variant="rowTitle">{tip.title}</ThemedText>
            <ThemedText color="secondary">{tip.text}</ThemedText>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  picture: { height: 150, borderRadius: RADII.card },
  tip: { gap: SPACING.xs, paddingVertical: SPACING.lg },
});
