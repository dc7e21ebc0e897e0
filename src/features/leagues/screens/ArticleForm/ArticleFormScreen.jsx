import { articleSchema } from '@rinkday/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@shared/components';
import { FormScreen, ImageField, SwitchField, TextField, useSchemaForm } from '@shared/forms';
import { useGoBack, useNewId } from '@shared/hooks';
import { LeagueGate } from '../../components/LeagueGate.jsx';
import { LEAGUE_GLOW } from '../../constants/leagueGlow.js';
import { useSaveArticle } from '../../services/leagueMutations.js';
import { useArticle } from '../../services/leagueQueries.js';

const IMAGE_PIXELS = 1280;

function ArticleForm({ title, article, onDone }) {
  const { t } = useTranslation('leagues');
  const form = useSchemaForm({
    schema: articleSchema,
    defaultValues: { ...article, articleId: article.id },
    onSubmit: useSaveArticle().run,
    onDone,
  });
  const goesOut = useWatch({ control: form.control, name: 'published' }) && !article.publishedAt;
  return (
    <FormScreen
      form={form}
      title={title}
      glow={LEAGUE_GLOW}
      submitLabel={goesOut ? t('news.publish') : t('action.save')}
    >
      <TextField form={form} name="title" label={t('news.headline')} />
      <TextField form={form} name="body" label={t('news.body')} multiline />
      <ImageField form={form} name="imageKey" label={t('news.image')} longEdge={IMAGE_PIXELS} format="jpeg" />
      <SwitchField form={form} name="published" label={t('news.visible')} hint={t('news.visibleHint')} />
    </FormScreen>
  );
}

const GatedForm = (props) => (
  <LeagueGate leagueId={props.article.leagueId} title={props.title} forOrganizers>
    {() => <ArticleForm {...props} />}
  </LeagueGate>
);

export function NewArticleScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('leagues');
  const blank = {
    id: useNewId(),
    leagueId: params.leagueId,
    title: '',
    body: '',
    imageKey: null,
    published: true,
  };
  return (
    <GatedForm
      title={t('news.newTitle')}
      article={blank}
      onDone={(saved) => navigation.replace('Article', saved)}
    />
  );
}

export function EditArticleScreen({ route }) {
  const { t } = useTranslation('leagues');
  const goBack = useGoBack();
  return (
    <QueryScreen title={t('news.editTitle')} query={useArticle(route.params.articleId)}>
      {(article) => <GatedForm title={t('news.editTitle')} article={article} onDone={goBack} />}
    </QueryScreen>
  );
}
