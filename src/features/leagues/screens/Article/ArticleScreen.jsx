import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkedText } from '@features/chat';
import {
  Button,
  Notice,
  OptionsMenu,
  QueryScreen,
  ScreenFrame,
  ScrollBody,
  StoredImage,
  Text,
} from '@shared/components';
import { useGoBack } from '@shared/hooks';
import { formatDate } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { radius, space } from '@shared/theme';
import { LEAGUE_GLOW } from '../../constants/leagueGlow.js';
import { useDeleteArticle, useSaveArticle } from '../../services/leagueMutations.js';
import { useArticle, useLeague, useOrganizes } from '../../services/leagueQueries.js';
import { askingOption } from '../../utils/agreesTo.js';

function ArticleMenu({ article: { id: articleId, leagueId } }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { attempt } = useDeleteArticle();
  const remove = () => attempt({ leagueId, articleId }, goBack);
  const options = [
    {
      label: t('action.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('EditArticle', { articleId }),
    },
    askingOption('news.delete', 'trash-can-outline', remove, { destructive: true }),
  ];
  return <OptionsMenu title={t('news.article')} options={options} />;
}

/** It takes the picture's own shape, since a poster must not be cropped. */
function WholeImage(props) {
  const [aspectRatio, setAspectRatio] = useState(3 / 2);
  const takeShape = ({ source }) => setAspectRatio(source.width / source.height);
  return <StoredImage {...props} onLoad={takeShape} style={[styles.image, { aspectRatio }]} />;
}

function Article({ article }) {
  const { t } = useTranslation('leagues');
  const { data: league } = useLeague(article.leagueId);
  const { attempt, isPending } = useSaveArticle();
  const publish = () => attempt({ ...article, articleId: article.id, published: true });
  return (
    <ScreenFrame
      title={t('tab.news')}
      glow={LEAGUE_GLOW}
      actions={useOrganizes(article.leagueId) && <ArticleMenu article={article} />}
      footer={!article.published && <Button label={t('news.publish')} busy={isPending} onPress={publish} />}
    >
      <ScrollBody>
        {!article.published && <Notice text={t('news.draftNotice')} />}
        <View style={styles.top}>
          <Text variant="display" role="heading">
            {article.title}
          </Text>
          <Text variant="caption" tone="muted">
            {joinFacts(league?.name, formatDate(article.publishedAt ?? article.updatedAt))}
          </Text>
        </View>
        {article.imageKey && <WholeImage storageKey={article.imageKey} label={article.title} />}
        <LinkedText selectable text={article.body} linkTone="accent" />
      </ScrollBody>
    </ScreenFrame>
  );
}

export function ArticleScreen({ route }) {
  const { t } = useTranslation('leagues');
  return (
    <QueryScreen title={t('tab.news')} query={useArticle(route.params.articleId)}>
      {(article) => <Article article={article} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.xs },
  image: { borderRadius: radius.card },
});
