import { SERIES_LENGTHS, STAGE_LIMIT, STAGE_TYPES, suggestStage } from '@rinkday/domain';
import { memo } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AfterFirstFrame,
  Button,
  Card,
  IconButton,
  ListRow,
  RowGroup,
  Segments,
  Text,
} from '@shared/components';
import { FieldPair, FieldShell, SegmentField, TextField, useField } from '@shared/forms';
import { size, space } from '@shared/theme';

const SERIES_OPTIONS = SERIES_LENGTHS.map((value) => ({ value, label: String(value) }));

const stageOf = (form, type) => suggestStage(type, form.getValues('teamIds').length);

function StageSettings({ form, index, type }) {
  const { t } = useTranslation('leagues');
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
    <AfterFirstFrame>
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
    </AfterFirstFrame>
  );
}

const StageCard = memo(function StageCard({ form, index, onRemove }) {
  const { t } = useTranslation('leagues');
  const { value: type, error } = useField(form, `stages.${index}.type`);
  const title = t('stages.title', { number: index + 1 });

  // The field array's own `update` would build the whole card anew.
  function changeType(chosen) {
    if (chosen === type) return;
    form.setValue(`stages.${index}`, stageOf(form, chosen), { shouldDirty: true });
    if (form.getFieldState('stages').invalid) form.clearErrors('stages');
  }

  return (
    <Card>
      <View style={styles.top}>
        <Text variant="strong">{title}</Text>
        {onRemove && (
          <IconButton
            icon="close"
            tone="muted"
            label={t('stages.remove', { number: index + 1 })}
            onPress={() => onRemove(index)}
          />
        )}
      </View>
      <FieldShell error={error}>
        <Segments
          label={title}
          options={STAGE_TYPES.map((value) => ({ value, label: t(`stages.${value}`) }))}
          value={type}
          onChange={changeType}
        />
      </FieldShell>
      <StageSettings form={form} index={index} type={type} />
    </Card>
  );
});

/** The first `lockedCount` stages are published, and only named. */
export function StagesField({ form, lockedCount }) {
  const { t } = useTranslation('leagues');
  const { fields, insert, remove } = useFieldArray({ control: form.control, name: 'stages' });

  function add() {
    if (form.getValues('stages').at(-1).type === 'playoffs')
      insert(fields.length - 1, stageOf(form, 'regular'), { shouldFocus: false });
    else insert(fields.length, stageOf(form, 'playoffs'), { shouldFocus: false });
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
          <StageCard key={id} form={form} index={index} onRemove={fields.length > 1 && remove} />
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
