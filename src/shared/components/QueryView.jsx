import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOnline } from '../data/index.js';
import { describeError, isDenied } from '../libs/errors.js';
import { space, useColors } from '../theme/index.js';
import { BlankSlate } from './BlankSlate.jsx';

export function Spinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('state.loading')}
      size="large"
      color={useColors().muted}
      style={styles.spinner}
    />
  );
}

/** For a link to something that is gone, or not for this user. */
export function Missing() {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const action = { label: t('state.goHome'), onPress: () => linkTo('/') };
  return (
    <BlankSlate
      icon="eye-off-outline"
      title={t('state.missingTitle')}
      text={t('state.missingText')}
      action={action}
    />
  );
}

/** A query's states: loading, offline with nothing saved, failed, missing, `empty` (for a list), or `children(data)`. */
export function QueryView({ query: { data, error, refetch }, empty, children }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isDenied(error)) return <Missing />;
  if (error) {
    const action = { label: t('action.retry'), onPress: refetch };
    return (
      <BlankSlate
        icon="alert-circle-outline"
        title={t('state.failedTitle')}
        text={describeError(error)}
        action={action}
      />
    );
  }
  if (data === undefined) {
    if (isOnline) return <Spinner />;
    return (
      <BlankSlate icon="cloud-off-outline" title={t('state.notSavedTitle')} text={t('state.notSavedText')} />
    );
  }
  if (data === null) return empty ?? <Missing />;
  return empty && data.length === 0 ? empty : children(data);
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.section },
});
