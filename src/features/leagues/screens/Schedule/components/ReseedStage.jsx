import { asDrawn, orderOfDraw, reseedStage } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useKeepSeeds, useReseed } from '@features/leagues/services/leagueMutations.js';
import { Button, Notice, ScreenFrame, ScrollBody, Section, Text } from '@shared/components';
import { askToConfirm, showToast } from '@shared/feedback';
import { SeedList, useSeeding } from './SeedList.jsx';

/** For a published stage whose draw no longer matches the standings. */
export function ReseedStage({ frame, league, season, standings, schedule }) {
  const { t } = useTranslation('leagues');
  const reseed = useReseed();
  const keepSeeds = useKeepSeeds();
  const stageIndex = schedule.stages.length - 1;
  const drawn = schedule.stages[stageIndex];
  const seeding = useSeeding(
    asDrawn(season, stageIndex, drawn.seeds),
    standings,
    stageIndex,
    orderOfDraw(season, drawn),
  );
  const { order } = seeding;
  const { voidCount } = reseedStage(season, schedule, standings.stages[stageIndex - 1].tables, order);
  const target = { seasonId: season.id, stageIndex };
  const loss = voidCount > 0 && t('reseed.voids', { count: voidCount });

  async function confirmReseed() {
    const question = { title: t('reseed.confirmTitle'), text: loss || t('reseed.confirmText') };
    if (await askToConfirm({ ...question, confirmLabel: t('reseed.submit'), destructive: Boolean(loss) }))
      reseed.attempt({ ...target, order, voidCount }, () => showToast(t('reseed.done')));
  }

  const footer = (
    <>
      <Button label={t('reseed.submit')} busy={reseed.isPending} onPress={confirmReseed} />
      {drawn.seeding === 'pending' && (
        <Button
          kind="secondary"
          label={t('reseed.keep')}
          busy={keepSeeds.isPending}
          onPress={() => keepSeeds.attempt(target)}
        />
      )}
    </>
  );
  return (
    <ScreenFrame {...frame} footer={footer}>
      <ScrollBody>
        <Section title={t(`stage.${seeding.stage.type}`)}>
          <Text tone="muted">{t('reseed.text')}</Text>
        </Section>
        {loss && <Notice tone="warning" text={loss} />}
        {seeding.hasTie && <Notice text={t('plan.tie')} />}
        <SeedList league={league} seeding={seeding} drawn={drawn.seeds} />
      </ScrollBody>
    </ScreenFrame>
  );
}
