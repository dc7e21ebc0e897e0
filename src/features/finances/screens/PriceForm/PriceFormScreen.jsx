import { plainAmount, priceItemSchema, SYSTEM_PRICE_CODES, systemPriceSchema } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useTeam } from '@features/teams';
import { Button, QueryScreen } from '@shared/components';
import { combineQueries } from '@shared/data';
import { askToConfirm } from '@shared/feedback';
import { FormScreen, TextField } from '@shared/forms';
import { useGoBack, useNewId } from '@shared/hooks';
import { AmountField } from '../../components/AmountField.jsx';
import { useAmountForm } from '../../hooks/useAmountForm.js';
import { useCanKeepKitty } from '../../hooks/useCanKeepKitty.js';
import {
  useClearSystemPrice,
  useRemovePriceItem,
  useSavePriceItem,
  useSetSystemPrice,
} from '../../services/financeMutations.js';
import { usePriceList } from '../../services/financeQueries.js';

const typedPrice = (team, item) => (item ? plainAmount(item.amountMinor, team.currency) : '');

function TakeOffButton({ form, item, action: { attempt, isPending } }) {
  const { t } = useTranslation('finances', { keyPrefix: `prices.takeOff.${item.kind}` });
  const goBack = useGoBack();

  async function takeOff() {
    const question = { title: t('title'), text: t('text'), confirmLabel: t('action'), destructive: true };
    if (!(await askToConfirm(question))) return;
    form.reset();
    attempt({ teamId: item.teamId, priceItemId: item.id, systemCode: item.systemCode }, goBack);
  }

  return <Button kind="danger" label={t('action')} busy={isPending} onPress={takeOff} />;
}

function SystemPriceForm({ team, systemCode, item }) {
  const { t } = useTranslation('finances');
  const clear = useClearSystemPrice();
  const form = useAmountForm(team, {
    schema: systemPriceSchema,
    defaultValues: { systemCode, amountMinor: typedPrice(team, item) },
    onSubmit: useSetSystemPrice().run,
    onDone: useGoBack(),
  });
  return (
    <FormScreen form={form} title={t(`system.${systemCode}`)} glow={[team.colorPrimary]}>
      <AmountField form={form} hint={t(`systemHint.${systemCode}`)} />
      {item && <TakeOffButton form={form} item={item} action={clear} />}
    </FormScreen>
  );
}

function CustomPriceForm({ team, item }) {
  const { t } = useTranslation('finances');
  const remove = useRemovePriceItem();
  const newId = useNewId();
  const form = useAmountForm(team, {
    schema: priceItemSchema,
    defaultValues: {
      priceItemId: item?.id ?? newId,
      name: item?.name ?? '',
      amountMinor: typedPrice(team, item),
    },
    onSubmit: useSavePriceItem().run,
    onDone: useGoBack(),
  });
  return (
    <FormScreen form={form} title={item?.name ?? t('prices.add')} glow={[team.colorPrimary]}>
      <TextField form={form} name="name" label={t('prices.name')} placeholder={t('prices.nameExample')} />
      <AmountField form={form} />
      {item && <TakeOffButton form={form} item={item} action={remove} />}
    </FormScreen>
  );
}

/** Prices the system item `systemCode`, edits the item `priceItemId`, or adds one. */
export function PriceFormScreen({ route: { params } }) {
  const { t } = useTranslation('finances');
  const { teamId, systemCode, priceItemId } = params;
  const query = combineQueries([useTeam(teamId), usePriceList(teamId)]);
  return (
    <QueryScreen title={t('prices.title')} query={query} isAllowed={useCanKeepKitty(teamId)}>
      {([team, { system, custom }]) =>
        SYSTEM_PRICE_CODES.includes(systemCode) ? (
          <SystemPriceForm team={team} systemCode={systemCode} item={system[systemCode]} />
        ) : (
          <CustomPriceForm team={team} item={custom.find(({ id }) => id === priceItemId)} />
        )
      }
    </QueryScreen>
  );
}
