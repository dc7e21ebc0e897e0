import { formatCode } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import {
  BlankSlate,
  Button,
  ButtonRow,
  QrCode,
  QueryView,
  ScreenFrame,
  ScrollBody,
  Text,
} from '@shared/components';
import { askToConfirm, copyText } from '@shared/feedback';
import { TeamGate } from '../../components/TeamGate.jsx';
import { TeamTitle } from '../../components/TeamTitle.jsx';
import { useHandOverInvite } from '../../hooks/useHandOverInvite.js';
import { useCloseTeamLink, useOpenTeamLink } from '../../services/teamMutations.js';
import { useTeamLink } from '../../services/teamQueries.js';

function OpenLink({ team, link }) {
  const { t } = useTranslation('teams');
  const handOver = useHandOverInvite(team);
  const { attempt, isPending } = useCloseTeamLink();

  async function close() {
    const question = {
      title: t('link.closeTitle'),
      text: t('link.closeText'),
      confirmLabel: t('link.close'),
    };
    if (await askToConfirm({ ...question, destructive: true })) attempt({ teamId: team.id });
  }

  return (
    <ScrollBody>
      <TeamTitle team={team} />
      <QrCode value={link.url} label={t('link.qr')} />
      <Text variant="figure" centered selectable>
        {formatCode(link.code)}
      </Text>
      <Text tone="muted" centered>
        {t('link.text')}
      </Text>
      <ButtonRow>
        <Button icon="share-variant-outline" label={t('link.share')} onPress={() => handOver(link)} />
        <Button
          kind="secondary"
          icon="content-copy"
          label={t('invite.copyCode')}
          onPress={() => copyText(link.code)}
        />
      </ButtonRow>
      <Button kind="quiet" label={t('link.close')} busy={isPending} onPress={close} />
    </ScrollBody>
  );
}

export function TeamLinkScreen({ route }) {
  const { t } = useTranslation('teams');
  const { teamId } = route.params;
  const link = useTeamLink(teamId);
  const { attempt, isPending } = useOpenTeamLink();
  const action = { label: t('link.open'), busy: isPending, onPress: () => attempt({ teamId }) };

  return (
    <TeamGate teamId={teamId} permission="manageTeam" title={t('link.title')}>
      {(team) => (
        <ScreenFrame title={t('link.title')} glow={[team.colorPrimary]}>
          <QueryView
            query={link}
            empty={
              <BlankSlate icon="qrcode" title={t('link.teaser')} text={t('link.text')} action={action} />
            }
          >
            {(open) => <OpenLink team={team} link={open} />}
          </QueryView>
        </ScreenFrame>
      )}
    </TeamGate>
  );
}
