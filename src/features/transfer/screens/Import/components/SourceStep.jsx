import { pastedRowsSchema } from '@rinkday/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollBody, Segments } from '@shared/components';
import { TextField, useSchemaForm } from '@shared/forms';
import { ExampleSheet } from './ExampleSheet.jsx';
import { InviteRow } from './InviteRow.jsx';
import { StepFrame } from './StepFrame.jsx';
import { StepIntro } from './StepIntro.jsx';

export function SourceStep({ flow }) {
  const { t } = useTranslation('transfer');
  const { kind, source } = flow;
  const [way, setWay] = useState(source?.pasted ? 'paste' : 'file');
  const form = useSchemaForm({
    schema: pastedRowsSchema,
    defaultValues: { content: source?.pasted ? source.content : '' },
    onSubmit: flow.paste,
  });
  const hasDraft = useWatch({ control: form.control, name: 'content', compute: Boolean });
  const actions = {
    file: { label: t('source.choose'), icon: 'file-upload-outline', onPress: flow.pickFile },
    paste: { label: t('source.preview'), onPress: form.submit },
  };

  return (
    <StepFrame flow={flow} action={actions[way]} hasDraft={hasDraft}>
      <ScrollBody>
        <StepIntro title={t(`${kind}.heading`)} text={t(`${kind}.text`)} />
        <Segments
          label={t('source.way')}
          options={Object.keys(actions).map((value) => ({ value, label: t(`source.${value}`) }))}
          value={way}
          onChange={setWay}
        />
        {way === 'file' ? (
          <ExampleSheet kind={kind} />
        ) : (
          <TextField
            form={form}
            name="content"
            label={t('source.rows')}
            hint={t(`${kind}.pasteHint`)}
            multiline
            numberOfLines={8}
            autoCorrect={false}
            autoCapitalize="words"
          />
        )}
        <InviteRow flow={flow} />
      </ScrollBody>
    </StepFrame>
  );
}
