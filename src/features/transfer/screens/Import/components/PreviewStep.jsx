import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, ListRow, Notice, RowGroup, SectionedList, Text } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { space } from '@shared/theme';
import { PreviewRow } from './PreviewRow.jsx';
import { describeAnswer } from './QuestionStep.jsx';
import { StepFrame } from './StepFrame.jsx';

const TONES = { create: 'good', change: 'accent', skip: 'warning' };
// What needs a second look comes first, unless there is so much of it that it would bury the rest.
const FEW_SKIPPED = 5;

function Totals({ flow: { source, preview } }) {
  const { t } = useTranslation('transfer');
  return (
    <Card style={styles.totals}>
      <Text variant="label">{source.name ?? t('source.pasted')}</Text>
      <View style={styles.figures}>
        {Object.entries(TONES).map(([action, tone]) => (
          <View key={action} accessible style={styles.figure}>
            <Text variant="figure" tone={preview.counts[action] > 0 ? tone : 'muted'}>
              {preview.counts[action]}
            </Text>
            <Text variant="caption" tone="muted">
              {t(`preview.${action}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

/** The columns and each answer given, which a tap opens again. */
function Choices({ flow: { preview, asked, answers }, onReopen }) {
  const { t } = useTranslation('transfer');
  const used = preview.columns.filter(({ field, example }) => example && field);
  const unused = preview.columns.filter(({ field, example }) => example && !field);
  const summary = joinFacts(
    used.map(({ field }) => t(`field.${field}`)).join(', '),
    unused.length > 0 && t('question.columns.unused', { count: unused.length }),
  );
  return (
    <RowGroup>
      {preview.columns.length > 0 && (
        <ListRow
          icon="table-cog"
          title={t('question.columns.name')}
          subtitle={summary}
          onPress={() => onReopen({ id: 'columns' })}
        />
      )}
      {asked
        .filter(({ id }) => id !== 'columns' && answers[id])
        .map((question) => (
          <ListRow
            key={question.id}
            icon="help-circle-outline"
            title={t(`question.${question.id}.name`)}
            subtitle={describeAnswer(t, question.id, answers[question.id])}
            onPress={() => onReopen(question)}
          />
        ))}
    </RowGroup>
  );
}

export function PreviewStep({ flow, onReopen }) {
  const { t } = useTranslation('transfer');
  const { rows, counts, remarks, columns } = flow.preview;
  const count = counts.create + counts.change;
  const sections = useMemo(() => {
    const order =
      counts.skip <= FEW_SKIPPED
        ? ['skip', 'change', 'create', 'keep']
        : ['change', 'create', 'skip', 'keep'];
    return order.map((action) => ({
      title: joinFacts(t(`preview.${action}`), counts[action]),
      rows: rows.filter((row) => row.action === action).map((row, index) => ({ ...row, id: index })),
    }));
  }, [rows, counts, t]);

  const header = (
    <View style={styles.header}>
      <Totals flow={flow} />
      {count === 0 && (
        <Notice
          tone={counts.keep > 0 ? 'good' : 'warning'}
          text={t(counts.keep > 0 ? 'preview.upToDate' : 'preview.nothing')}
        />
      )}
      {remarks.map(({ reason, params }) => (
        <Notice key={reason} text={t(reason, { ...params })} />
      ))}
      <Choices flow={flow} onReopen={onReopen} />
    </View>
  );
  return (
    <StepFrame
      flow={flow}
      action={count > 0 && { label: t(`${flow.kind}.confirm`, { count }), onPress: flow.confirm }}
    >
      <SectionedList
        sections={sections}
        header={header}
        renderRow={(row) => (
          <PreviewRow
            row={row}
            kind={flow.kind}
            timeZone={flow.team.timeZone}
            isCalendar={columns.length === 0}
          />
        )}
      />
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  totals: { gap: space.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  figure: { flexGrow: 1 },
});
