import { answerOf } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag, Text, Touchable } from '@shared/components';
import { radius, size, space } from '@shared/theme';
import { answerLabel, useAnswer } from '../hooks/useAnswer.js';
import { useWithSentAnswers } from '../store/sentAnswers.js';

const TONES = { in: 'good', waiting: 'warning', out: 'danger', pending: 'muted' };
const CHOSEN = { in: 'bg-goodWash border-good', out: 'bg-dangerWash border-danger' };

export function AnswerTag({ event, spot }) {
  const { t } = useTranslation('events');
  return <Tag label={answerLabel(event, spot.id, t)} tone={TONES[answerOf(event, spot.id)]} />;
}

/** In and Out at the end of a row. `about` says for a screen reader whose answer it is, and to what. */
export function AnswerPills({ event: stored, spot, about }) {
  const event = useWithSentAnswers(stored, spot.id);
  const { t } = useTranslation('events');
  const give = useAnswer(event, spot);
  const current = answerOf(event, spot.id);
  const unchosenTone = current === 'pending' ? 'ink' : 'muted';

  return (
    <View role="radiogroup" aria-label={about} style={styles.pair}>
      {['in', 'out'].map((state) => (
        <Touchable
          key={state}
          role="radio"
          aria-checked={state === current}
          onPress={() => give(state)}
          style={styles.target}
        >
          <View className={state === current ? CHOSEN[state] : 'bg-clear border-line'} style={styles.pill}>
            <Text
              variant="overline"
              tone={state === current ? TONES[state] : unchosenTone}
              maxFontSizeMultiplier={1.4}
            >
              {t(`answer.${state}`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 6 },
  target: { minWidth: size.target, minHeight: size.target, justifyContent: 'center' },
  pill: { alignItems: 'center', padding: space.sm, borderWidth: 1, borderRadius: radius.pill },
});
