import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Attachment } from '@features/chat/components/Attachment.jsx';
import { usePersonName } from '@features/chat/hooks/useTeammates.js';
import { useDismissReport, useRemoval } from '@features/chat/services/chatMutations.js';
import { Button, ButtonRow, Card, ChipRow, Tag, Text } from '@shared/components';
import { formatDay, formatTime } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { space } from '@shared/theme';

export function ReportCard({ report: { threadId, messageId, clipId, message, reasons }, teammates }) {
  const { t } = useTranslation('chat');
  const { authorId, text, attachment, sentAt } = message;
  const name = usePersonName(authorId, teammates);
  const place = clipId ? { clipId } : { threadId, messageId };
  const removal = useRemoval(place);
  const dismissal = useDismissReport(place);
  const buttonFor = (action) => ({
    compact: true,
    busy: action.isPending,
    onPress: () => action.attempt(place),
  });

  return (
    <Card style={styles.card}>
      <ChipRow>
        {reasons.map((reason) => (
          <Tag key={reason} tone="warning" label={t(`report.reason.${reason}`)} />
        ))}
      </ChipRow>
      <Text variant="label" tone="muted">
        {joinFacts(name, formatDay(sentAt), formatTime(sentAt))}
      </Text>
      {attachment && <Attachment attachment={attachment} stamp={formatTime(sentAt)} />}
      {text !== '' && <Text>{text}</Text>}
      <ButtonRow>
        <Button kind="secondary" label={t('report.dismiss')} {...buttonFor(dismissal)} />
        <Button
          kind="danger"
          label={t(clipId ? 'report.removeClip' : 'report.remove')}
          {...buttonFor(removal)}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.md },
});
