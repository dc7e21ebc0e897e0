import { CURRENCY_DECIMALS, newTeamSchema, suggestAbbr, teamSchema } from '@rinkday/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Crest } from '@shared/components';
import {
  FormScreen,
  ImageField,
  SelectField,
  SwitchField,
  TextField,
  TimeZoneField,
  useSchemaForm,
} from '@shared/forms';
import { ColorField } from './ColorField.jsx';

const LOGO_PIXELS = 256;

function CrestPreview({ control }) {
  const team = useWatch({ control });
  return (
    <View style={styles.preview}>
      <Crest team={{ ...team, abbr: team.abbr.toUpperCase() }} size={88} />
    </View>
  );
}

function GlowingScreen(props) {
  const color = useWatch({ control: props.form.control, name: 'colorPrimary' });
  return <FormScreen glow={[color]} {...props} />;
}

export function TeamForm({ team, isNew = false, onSubmit, onDone, ...screen }) {
  const { t } = useTranslation('teams');
  const form = useSchemaForm({
    schema: isNew ? newTeamSchema : teamSchema,
    defaultValues: { ...team, teamId: team.id },
    onSubmit,
    onDone,
  });

  function followName(name) {
    if (isNew && !form.getFieldState('abbr').isTouched)
      form.setValue('abbr', suggestAbbr(name), { shouldValidate: Boolean(name.trim()) });
  }

  return (
    <GlowingScreen form={form} {...screen}>
      <CrestPreview control={form.control} />
      <TextField
        form={form}
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        onChangeText={followName}
      />
      <TextField
        form={form}
        name="abbr"
        label={t('form.abbr')}
        hint={t('form.abbrHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {isNew && <SwitchField form={form} name="plays" label={t('form.plays')} hint={t('form.playsHint')} />}
      <ColorField form={form} name="colorPrimary" label={t('form.colorPrimary')} />
      <ColorField form={form} name="colorSecondary" label={t('form.colorSecondary')} optional />
      <ImageField form={form} name="logoKey" label={t('form.logo')} longEdge={LOGO_PIXELS} format="png" />
      <SelectField
        form={form}
        name="currency"
        label={t('form.currency')}
        options={Object.keys(CURRENCY_DECIMALS).map((value) => ({
          value,
          label: value,
          detail: t(`currency.${value}`),
        }))}
        disabled={team.currencyLocked}
        hint={team.currencyLocked ? t('refusal.currencyLocked') : null}
      />
      <TimeZoneField form={form} name="timeZone" label={t('form.timeZone')} hint={t('form.timeZoneHint')} />
      <SwitchField form={form} name="adult" label={t('form.adult')} hint={t('form.adultHint')} />
    </GlowingScreen>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center' },
});
