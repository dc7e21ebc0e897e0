import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import {
  BlankSlate,
  Button,
  Card,
  Notice,
  QueryView,
  ScreenFrame,
  ScrollBody,
  Text,
} from '@shared/components';
import { askToConfirm, copyText, showError } from '@shared/feedback';
import { useServices } from '@shared/libs/services.js';
import { useCloseFeed, useOpenFeed } from '../../services/eventMutations.js';
import { useCalendarFeed } from '../../services/eventQueries.js';

function FeedLink({ token }) {
  const { t } = useTranslation('events');
  const url = `${useServices().functionsUrl}/rinkday-calendarFeed?token=${token}`;
  const closeFeed = useCloseFeed();
  // Android has no calendar app that takes a subscription from a link.
  const canSubscribe = Platform.OS === 'ios';
  const subscribe = () => openURL(url.replace(/^https?/, 'webcal')).catch(showError);

  async function turnOff() {
    const question = {
      title: t('feed.turnOffTitle'),
      text: t('feed.turnOffText'),
      confirmLabel: t('feed.turnOff'),
    };
    if (await askToConfirm({ ...question, destructive: true })) closeFeed.attempt();
  }

  return (
    <>
      <Text tone="muted">{t('feed.howTo')}</Text>
      <Card>
        <Text variant="caption" selectable>
          {url}
        </Text>
        {canSubscribe && <Button icon="calendar-plus" label={t('feed.subscribe')} onPress={subscribe} />}
        <Button
          kind={canSubscribe ? 'secondary' : 'primary'}
          icon="content-copy"
          label={t('feed.copy')}
          onPress={() => copyText(url)}
        />
      </Card>
      <Notice icon="lock-outline" text={t('feed.privacy')} />
      <Button kind="danger" label={t('feed.turnOff')} busy={closeFeed.isPending} onPress={turnOff} />
    </>
  );
}

export function CalendarFeedScreen() {
  const { t } = useTranslation('events');
  const { attempt, isPending } = useOpenFeed();
  const turnOn = { label: t('feed.turnOn'), busy: isPending, onPress: () => attempt() };
  const off = (
    <BlankSlate
      icon="calendar-sync-outline"
      title={t('feed.offTitle')}
      text={t('feed.offText')}
      action={turnOn}
    />
  );
  return (
    <ScreenFrame title={t('feed.title')}>
      <ScrollBody>
        <QueryView query={useCalendarFeed()} empty={off}>
          {({ token }) => <FeedLink token={token} />}
        </QueryView>
      </ScrollBody>
    </ScreenFrame>
  );
}
