import { useNavigation } from '@react-navigation/native';
import { tidyText } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useArticles, useOrganizes } from '@features/leagues/services/leagueQueries.js';
import {
  BlankSlate,
  Card,
  ListRow,
  LongList,
  QueryView,
  RowGroup,
  StoredImage,
  Tag,
  Text,
} from '@shared/components';
import { useNow } from '@shared/hooks';
import { formatAgo } from '@shared/libs/formatTime.js';
import { space } from '@shared/theme';

const EXCERPT_LENGTH = 300;

function ArticleCard({ article, now }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  return (
    <Card flush onPress={() => navigation.navigate('Article', { articleId: article.id })} style={styles.card}>
      {article.imageKey && (
        <StoredImage storageKey={article.imageKey} label={t('news.image')} style={styles.image} />
      )}
      <View style={styles.words}>
        <Text variant="small" tone="muted">
          {formatAgo(article.publishedAt, now)}
        </Text>
        <Text variant="heading">{article.title}</Text>
        <Text variant="caption" tone="muted" numberOfLines={3}>
          {tidyText(article.body.slice(0, EXCERPT_LENGTH))}
        </Text>
      </View>
    </Card>
  );
}

function WritingDesk({ league }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const { data: drafts = [], hasMore, loadMore } = useArticles(league.id, false);
  return (
    <RowGroup>
      <ListRow
        icon="plus"
        title={t('news.write')}
        onPress={() => navigation.navigate('NewArticle', { leagueId: league.id })}
      />
      {drafts.map(({ id, title }) => (
        <ListRow
          key={id}
          icon="pencil-outline"
          title={title}
          trailing={<Tag label={t('state.draft')} />}
          onPress={() => navigation.navigate('Article', { articleId: id })}
        />
      ))}
      {hasMore && <ListRow title={t('action.showMore')} trailing={null} onPress={loadMore} />}
    </RowGroup>
  );
}

export function NewsTab({ league }) {
  const { t } = useTranslation('leagues');
  const now = useNow();
  const pages = useArticles(league.id, true);
  const header = useOrganizes(league.id) ? <WritingDesk league={league} /> : null;
  return (
    <QueryView query={pages}>
      {(articles) => (
        <LongList
          data={articles}
          pages={pages}
          header={header}
          renderItem={({ item }) => <ArticleCard article={item} now={now} />}
          ListEmptyComponent={
            <BlankSlate
              icon="newspaper-variant-outline"
              title={t('news.emptyTitle')}
              text={t('news.emptyText')}
            />
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.md },
  image: { aspectRatio: 2 },
  words: { gap: space.xs, padding: space.lg },
});
