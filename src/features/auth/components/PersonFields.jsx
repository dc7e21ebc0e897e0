import { HANDS, POSITIONS } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { SegmentField, TextField, TypedDateField } from '@shared/forms';
import { CityField } from './CityField.jsx';

/** A profile's fields. The birth date is asked only for a person who `isNew`. */
export function PersonFields({ form, isSelf = false, isNew = false }) {
  const { t } = useTranslation('auth');
  const isOnboarding = isSelf && isNew;
  return (
    <>
      <TextField
        form={form}
        name="displayName"
        label={t('about.name')}
        autoComplete={isSelf ? 'name' : 'off'}
        autoCapitalize="words"
      />
      {isNew && (
        <TypedDateField
          form={form}
          name="birthDate"
          label={t('about.birthDate')}
          hint={t('about.birthDateHint')}
        />
      )}
      <CityField form={form} optional={!isOnboarding} />
      <SegmentField
        form={form}
        name="position"
        label={t('about.position')}
        hint={isNew ? null : t('about.positionHint')}
        options={POSITIONS.map((value) => ({ value, label: t(`position.${value}`) }))}
      />
      <SegmentField
        form={form}
        name="hand"
        label={t('about.hand')}
        hint={isOnboarding ? t('about.notPlaying') : null}
        options={HANDS.map((value) => ({ value, label: t(`hand.${value}`) }))}
      />
    </>
  );
}
