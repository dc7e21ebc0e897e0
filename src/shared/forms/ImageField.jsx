import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, StoredImage } from '../components/index.js';
import { describeError } from '../libs/errors.js';
import { pickImage } from '../libs/pickMedia.js';
import { useServices } from '../libs/services.js';
import { useSession } from '../session/index.js';
import { radius, space } from '../theme/index.js';
import { FieldShell, useField } from './FieldShell.jsx';

/** A group's picture, such as a logo: picked, shrunk to `longEdge` and uploaded. The value is its storage key. */
export function ImageField({ form, name, longEdge, format, ...shell }) {
  const { t } = useTranslation();
  const { media } = useServices();
  const { uid } = useSession();
  const { value, onChange, error } = useField(form, name);
  const { getFieldState, getValues } = form;

  // An upload is its uploader's to remove until the form is saved, when the server passes it to the group.
  const removeUnsaved = useCallback(() => {
    if (getValues(name) && getFieldState(name).isDirty) media.remove(getValues(name)).catch(noop);
  }, [getFieldState, getValues, media, name]);
  useEffect(() => removeUnsaved, [removeUnsaved]);

  function change(storageKey) {
    removeUnsaved();
    onChange(storageKey);
  }

  const upload = useMutation({
    async mutationFn() {
      const image = await pickImage({ longEdge, format });
      if (image) await form.waitFor(media.upload({ ...image, ownerId: uid }).then(change));
    },
  });

  return (
    <FieldShell optional error={upload.error ? describeError(upload.error) : error} {...shell}>
      <View style={styles.line}>
        {value && <StoredImage storageKey={value} label={shell.label} style={styles.preview} />}
        <Button
          compact
          kind="secondary"
          icon="image-outline"
          label={t(value ? 'form.changeImage' : 'form.addImage')}
          busy={upload.isPending}
          onPress={upload.mutate}
        />
        {value && <Button compact kind="quiet" label={t('action.remove')} onPress={() => change(null)} />}
      </View>
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  preview: { width: 56, height: 56, borderRadius: radius.control },
});
