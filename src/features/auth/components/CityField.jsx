import { useTranslation } from 'react-i18next';
import { IconButton } from '@shared/components';
import { showToast } from '@shared/feedback';
import { TextField } from '@shared/forms';
import { useServices } from '@shared/libs/services.js';
import { useFindCity } from '../services/authMutations.js';

export function CityField({ form, optional }) {
  const { t } = useTranslation('auth');
  const { openSettings } = useServices();
  const { mutate: findCity, isPending } = useFindCity({
    onMutate: () => form.getValues('city'),
    onSuccess({ granted, city }, _input, typedBefore) {
      // Indoors a fix can take so long that the user types the city first.
      if (form.getValues('city') !== typedBefore) return;
      if (city) form.setValue('city', city, { shouldDirty: true, shouldValidate: true });
      else if (granted) showToast(t('city.notFound'));
      else showToast(t('city.denied'), { label: t('action.openSettings'), onPress: openSettings });
    },
    onError: () => showToast(t('city.notFound')),
  });
  const locate = (
    <IconButton
      icon="crosshairs-gps"
      tone="muted"
      label={t('city.locate')}
      disabled={isPending}
      onPress={() => findCity()}
    />
  );
  return (
    <TextField
      form={form}
      name="city"
      label={t('city.label')}
      optional={optional}
      hint={isPending ? t('city.locating') : null}
      autoCapitalize="words"
      trailing={locate}
    />
  );
}
