import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section } from '@shared/components';
import { useNow } from '@shared/hooks';
import { formatAgo } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useLatestArticles, useLeague } from '../services/leagueQueries.js';

function Headline({ article }) {
  const navigation = useNavigation();
  const { data: league } = useLeague(article.leagueId);
  return (
    <ListRow
      title={article.title}
      subtitle={joinFacts(league?.name, formatAgo(article.publishedAt, useNow()))}
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
    />
  );
}

/** For Home: the newest articles of the user's leagues, or nothing. */
export function LatestNews() {
  const { t } = useTranslation('leagues');
  const articles = useLatestArticles();
  if (articles.length === 0) return null;
  return (
    <Section title={t('news.latest')}>
      <RowGroup>
        {articles.map((article) => (
          <Headline key={article.id} article={article} />
        ))}
      </RowGroup>
    </Section>
  );
}
