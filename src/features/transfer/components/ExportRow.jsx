import { getLocales } from 'expo-localization';
import { ActivityIndicator } from 'react-native';
import { Icon, ListRow } from '@shared/components';
import { showError } from '@shared/feedback';
import { useServices } from '@shared/libs/services.js';
import { useColors } from '@shared/theme';
import { useExport } from '../services/transferMutations.js';

/** Fetches the file that the server's `action` makes of `input`, and opens the share sheet with it. */
export function ExportRow({ action, input, ...row }) {
  const { sharing } = useServices();
  const colors = useColors();
  const { run, isPending } = useExport(action);

  function share() {
    const decimalComma = getLocales()[0].decimalSeparator === ',';
    run({ ...input, decimalComma })
      .then(sharing.shareFile)
      .catch(showError);
  }

  return (
    <ListRow
      aria-busy={isPending}
      trailing={
        isPending ? (
          <ActivityIndicator aria-hidden size={22} color={colors.muted} />
        ) : (
          <Icon name="export-variant" tone="muted" />
        )
      }
      onPress={() => !isPending && share()}
      {...row}
    />
  );
}
