import { codeRequestSchema } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ScreenFrame, ScrollBody, Text } from '@shared/components';
import { EmailField, SubmitButton, useSchemaForm } from '@shared/forms';
import { useRequestCode } from '../services/authMutations.js';
import { SentCodeField } from './CredentialFields.jsx';
import { StepHeading } from './StepHeading.jsx';

function AddressStep({ title, intro, field, request, onSent }) {
  const { t } = useTranslation('auth');
  const form = useSchemaForm({
    schema: codeRequestSchema,
    defaultValues: request,
    onSubmit: useRequestCode().run,
    onDone: (_reply, { address }) => onSent(address),
  });
  return (
    <ScreenFrame footer={<SubmitButton form={form} label={t('code.send')} />}>
      <ScrollBody>
        <StepHeading step={1} title={title} />
        <Text tone="muted">{intro}</Text>
        <EmailField form={form} name="address" label={t('email')} onSubmitEditing={form.submit} {...field} />
      </ScrollBody>
    </ScreenFrame>
  );
}

function CodeStep({ request, onOtherAddress, submitLabel, children, ...formOptions }) {
  const { t } = useTranslation('auth');
  const form = useSchemaForm({ defaultValues: { address: request.address, code: '' }, ...formOptions });
  return (
    <ScreenFrame footer={<SubmitButton form={form} label={submitLabel} />}>
      <ScrollBody>
        <StepHeading step={2} title={t('code.enter')} />
        <SentCodeField form={form} request={request} />
        {children?.(form)}
        <Button kind="quiet" label={t('code.otherAddress')} onPress={onOtherAddress} />
      </ScrollBody>
    </ScreenFrame>
  );
}

/**
 * A screen that proves an address: it sends a code for `purpose`, then gives `{ address, code }` to `onSubmit`.
 * `field` adjusts the address field, and `children(form)` adds fields to the second step.
 */
export function CodeSteps({ purpose, address: knownAddress = '', title, intro, field, ...secondStep }) {
  const [{ address, isSent }, setProgress] = useState({ address: knownAddress, isSent: false });
  const request = { purpose, address };
  return isSent ? (
    <CodeStep
      request={request}
      onOtherAddress={() => setProgress({ address, isSent: false })}
      {...secondStep}
    />
  ) : (
    <AddressStep
      title={title}
      intro={intro}
      field={field}
      request={request}
      onSent={(sentTo) => setProgress({ address: sentTo, isSent: true })}
    />
  );
}
