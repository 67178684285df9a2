import type { Home } from '@parvis/core/api/overview';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EventCard } from '../../components/events/EventCard';
import { Column, Row } from '../../components/Flex';
import { SectionTitle } from '../../components/SectionCard';
import { SurveyCard } from '../../components/surveys/SurveyCard';
import { useIsWide } from '../../lib/layout';
import { space } from '../../theme';

type SectionProps<Item> = {
  title: string;
  items: Item[];
  renderCard: (item: Item) => ReactNode;
  onSeeAll: () => void;
};

/** On a phone the cards scroll horizontally, which keeps the feed near the top. */
function CardSection<Item extends { id: string }>({
  title,
  items,
  renderCard,
  onSeeAll,
}: SectionProps<Item>): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  if (items.length === 0) return null;
  const isCarousel = !isWide && items.length > 1;
  const cards = items.map((item) => (
    <View key={item.id} style={isCarousel && styles.carouselCard}>
      {renderCard(item)}
    </View>
  ));
  return (
    <Column gap="sm" grow={isWide}>
      <SectionTitle title={title} link={{ label: t('See all'), onPress: onSeeAll }} />
      {isCarousel ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.carousel}
          contentContainerStyle={styles.carouselContent}
        >
          {cards}
        </ScrollView>
      ) : (
        cards
      )}
    </Column>
  );
}

type Props = { home: Home };

export function HomeHighlights({ home: { upcomingEvents, openSurveys } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const Container = useIsWide() ? Row : Column;
  if (upcomingEvents.length === 0 && openSurveys.length === 0) return null;
  return (
    <Container gap="md" align="stretch">
      <CardSection
        title={t('Upcoming events')}
        items={upcomingEvents}
        renderCard={(event) => <EventCard event={event} />}
        onSeeAll={() => navigation.navigate('Main', { screen: 'Events' })}
      />
      <CardSection
        title={t('Open surveys')}
        items={openSurveys}
        renderCard={(survey) => <SurveyCard survey={survey} />}
        onSeeAll={() => navigation.navigate('Main', { screen: 'Surveys' })}
      />
    </Container>
  );
}

const styles = StyleSheet.create({
  // Extends over the page's padding, to the edges of the screen.
  carousel: { marginHorizontal: -space.md },
  carouselContent: { gap: space.sm, paddingHorizontal: space.md },
  carouselCard: { width: 296 },
});
