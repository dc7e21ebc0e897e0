import { SERIES_LENGTHS, STAGE_LIMIT, STAGE_TYPES, suggestStage } from '@rinkday/domain';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, IconButton, ListRow, RowGroup, Segments, Text } from '@shared/components';
import { FieldPair, FieldShell, SegmentField, TextField, useField } from '@shared/forms';
import { size, space } from '@shared/theme';

const SERIES_OPTIONS = SERIES_LENGTHS.map((value) => ({ value, label: String(value) }));

function StageCard({ form, index, type, onChangeType, onRemove }) {
  const { t } = useTranslation('leagues');
  const { error } = useField(form, `stages.${index}.type`);
  const title = t('stages.title', { number: index + 1 });
  const numberField = (name, props) => (
    <TextField
      form={form}
      name={`stages.${index}.${name}`}
      label={t(`stages.${name}`)}
      inputMode="numeric"
      {...props}
    />
  );
  return (
    <Card>
      <View style={styles.top}>
        <Text variant="strong">{title}</Text>
        {onRemove && (
          <IconButton
            icon="close"
            tone="muted"
            label={t('stages.remove', { number: index + 1 })}
            onPress={onRemove}
          />
        )}
      </View>
      <FieldShell error={error}>
        <Segments
          label={title}
          options={STAGE_TYPES.map((value) => ({ value, label: t(`stages.${value}`) }))}
          value={type}
          onChange={onChangeType}
        />
      </FieldShell>
      {index > 0 && numberField('teamCount', { placeholder: t('stages.allTeams') })}
      {type === 'playoffs' ? (
        <SegmentField
          form={form}
          name={`stages.${index}.bestOf`}
          label={t('stages.bestOf')}
          options={SERIES_OPTIONS}
        />
      ) : (
        <FieldPair>
          {type === 'groups' && numberField('groupCount')}
          {numberField('rounds', { hint: t('stages.roundsHint') })}
        </FieldPair>
      )}
    </Card>
  );
}

/** The first `lockedCount` stages are published, and only named. */
export function StagesField({ form, lockedCount }) {
  const { t } = useTranslation('leagues');
  const { fields, insert, remove, update } = useFieldArray({ control: form.control, name: 'stages' });
  const stageOf = (type) => suggestStage(type, form.getValues('teamIds').length);

  function changeType(index, type) {
    update(index, stageOf(type));
    form.clearErrors('stages');
  }

  function add() {
    if (fields.at(-1).type === 'playoffs')
      insert(fields.length - 1, stageOf('regular'), { shouldFocus: false });
    else insert(fields.length, stageOf('playoffs'), { shouldFocus: false });
  }

  const hasRoom = fields.length < STAGE_LIMIT && fields[lockedCount - 1]?.type !== 'playoffs';
  return (
    <FieldShell label={t('stages.label')}>
      {fields.map(({ id, type }, index) =>
        index < lockedCount ? (
          <RowGroup key={id}>
            <ListRow icon="lock-outline" title={t(`stage.${type}`)} subtitle={t('stages.published')} />
          </RowGroup>
        ) : (
          <StageCard
            key={id}
            form={form}
            index={index}
            type={type}
            onChangeType={(chosen) => chosen !== type && changeType(index, chosen)}
            onRemove={fields.length > 1 && (() => remove(index))}
          />
        ),
      )}
      {hasRoom && (
        <Button
          compact
          kind="secondary"
          icon="plus"
          label={t('stages.add')}
          onPress={add}
          style={styles.add}
        />
      )}
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  top: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -space.sm,
    marginRight: -space.sm,
  },
  add: { alignSelf: 'flex-start' },
});
