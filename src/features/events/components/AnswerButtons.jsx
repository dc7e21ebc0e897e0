import { answerOf } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@shared/components';
import { space } from '@shared/theme';
import { answerLabel, useAnswer } from '../hooks/useAnswer.js';

const ICONS = { in: 'check', waiting: 'timer-sand', out: 'close' };

/** The large In and Out of an event's card. */
export function AnswerButtons({ event, spot, about }) {
  const { t } = useTranslation('events');
  const give = useAnswer(event, spot);
  const current = answerOf(event, spot.id);
  const chosen = current === 'waiting' ? 'in' : current;

  return (
    <View role="radiogroup" aria-label={about} style={styles.pair}>
      {['in', 'out'].map((state) => (
        <Button
          key={state}
          role="radio"
          aria-checked={state === chosen}
          kind={state === chosen ? 'primary' : 'secondary'}
          icon={state === chosen ? ICONS[current] : undefined}
          label={state === chosen ? answerLabel(event, spot.id, t) : t(`answer.${state}`)}
          onPress={() => give(state)}
          style={styles.half}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1, paddingHorizontal: space.xs },
});
