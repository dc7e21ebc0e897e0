import { useTranslation } from 'react-i18next';
import { Icon, ListRow, RowGroup, ScrollBody, Spinner } from '@shared/components';
import { StepFrame } from './StepFrame.jsx';
import { StepIntro } from './StepIntro.jsx';

// Their choices are the file's own words.
const QUOTING = ['sheet', 'year', 'ourTeam'];

export const describeAnswer = (t, id, value) => (QUOTING.includes(id) ? value : t(`question.${id}.${value}`));

/** One thing that the file leaves open. A tap answers it. */
export function QuestionStep({ flow, question: { id, params, choices }, onAnswer, onCancel }) {
  const { t } = useTranslation('transfer');
  const options = choices.map((value) => {
    const words = describeAnswer(t, id, value);
    return id === 'dateOrder' ? { value, title: params[value], subtitle: words } : { value, title: words };
  });
  if (id === 'ourTeam') options.push({ value: flow.team.name, title: t('question.ourTeam.none') });

  return (
    <StepFrame flow={flow} onCancel={onCancel}>
      <ScrollBody>
        <StepIntro
          title={t(`question.${id}.title`, { ...params })}
          text={t(`question.${id}.text`, { ...params })}
        />
        {flow.isReading ? (
          <Spinner />
        ) : (
          <RowGroup>
            {options.map(({ value, ...words }) => (
              <ListRow
                key={value}
                trailing={flow.answers[id] === value ? <Icon name="check" /> : undefined}
                onPress={() => onAnswer(value)}
                {...words}
              />
            ))}
          </RowGroup>
        )}
      </ScrollBody>
    </StepFrame>
  );
}
