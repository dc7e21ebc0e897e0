import { MESSAGE_LIMIT } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton, Notice, OptionsSheet } from '@shared/components';
import { radius, size, space, textVariants, useColors, useScheme } from '@shared/theme';
import { useAttachOptions } from '../hooks/useAttachOptions.js';
import { useDraft, useOutbox } from '../hooks/useOutbox.js';

/**
 * Where messages are written, or a `closedNotice` (a Notice's props) that says why none can be.
 * `opensWithId` is the other person of a direct thread that the server has yet to open.
 */
export function Composer({ threadId, opensWithId = null, closedNotice }) {
  const { t } = useTranslation('chat');
  const colors = useColors();
  const scheme = useScheme();
  const outbox = useOutbox();
  const draft = useDraft(threadId);
  const [isAttaching, setAttaching] = useState(false);
  const send = (content) => outbox.send({ threadId, opensWithId, ...content });
  const attachOptions = useAttachOptions(send);
  if (closedNotice) return <Notice icon="lock-outline" style={styles.notice} {...closedNotice} />;

  const text = draft.trim();
  const excess = text.length - MESSAGE_LIMIT;
  const isReady = text !== '' && excess <= 0;

  function sendText() {
    send({ text });
    outbox.setDraft(threadId, '');
  }

  return (
    <View className="border-line" style={styles.composer}>
      {excess > 0 && (
        <Notice
          tone="danger"
          text={t('composer.tooLong', { count: excess, limit: MESSAGE_LIMIT })}
          style={styles.notice}
        />
      )}
      <View style={styles.line}>
        <IconButton icon="plus" label={t('composer.attach')} onPress={() => setAttaching(true)} />
        <TextInput
          multiline
          aria-label={t('message')}
          placeholder={t('message')}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          value={draft}
          onChangeText={(typed) => outbox.setDraft(threadId, typed)}
          // A phone's text box grows with its lines by itself.
          className="border-outline bg-card font-body text-ink web:[field-sizing:content]"
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label={t('composer.send')}
          tone={isReady ? 'onSelected' : 'muted'}
          className={isReady ? 'bg-selected' : 'bg-wash'}
          disabled={!isReady}
          style={styles.send}
          onPress={sendText}
        />
      </View>
      {isAttaching && (
        <OptionsSheet
          title={t('composer.attach')}
          options={attachOptions}
          onClose={() => setAttaching(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { borderTopWidth: 1 },
  notice: { margin: space.md },
  line: { flexDirection: 'row', alignItems: 'flex-end', padding: space.sm, paddingRight: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    maxHeight: 132,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: size.target / 2,
    fontSize: textVariants.body.size,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  send: { marginLeft: space.sm, borderRadius: radius.pill },
});
