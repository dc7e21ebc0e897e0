import { IMPORT_FIELDS, importAnswersSchema } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Notice, ScrollBody } from '@shared/components';
import { SelectField, useSchemaForm } from '@shared/forms';
import { StepFrame } from './StepFrame.jsx';
import { StepIntro } from './StepIntro.jsx';

export function ColumnsStep({ flow, question, onAnswer, onCancel }) {
  const { t } = useTranslation('transfer');
  const { columns } = flow.preview;
  const form = useSchemaForm({
    schema: importAnswersSchema,
    defaultValues: { columns: columns.map(({ field }) => field) },
    onSubmit: (answers) => onAnswer(answers.columns),
  });
  const ignore = t('question.columns.ignore');
  const options = [
    { value: null, label: ignore },
    ...IMPORT_FIELDS[flow.kind].map((value) => ({ value, label: t(`field.${value}`) })),
  ];

  function takeFromOthers(field, index) {
    form.getValues('columns').forEach((other, otherIndex) => {
      if (other === field && otherIndex !== index) form.setValue(`columns.${otherIndex}`, null);
    });
  }

  return (
    <StepFrame
      flow={flow}
      onCancel={onCancel}
      action={{ label: t('question.columns.confirm'), onPress: form.submit }}
    >
      <ScrollBody>
        <StepIntro title={t('question.columns.title')} />
        {question.params && (
          <Notice
            tone={flow.answers.columns ? 'danger' : 'accent'}
            text={t('question.columns.text', { context: flow.kind })}
          />
        )}
        {columns.map(
          ({ heading, example, field }, index) =>
            Boolean(example || field) && (
              <SelectField
                key={index}
                form={form}
                name={`columns.${index}`}
                label={heading || t('question.columns.unnamed', { number: index + 1 })}
                hint={example && t('question.columns.example', { value: example })}
                placeholder={ignore}
                options={options}
                onPicked={(picked) => takeFromOthers(picked, index)}
              />
            ),
        )}
      </ScrollBody>
    </StepFrame>
  );
}
