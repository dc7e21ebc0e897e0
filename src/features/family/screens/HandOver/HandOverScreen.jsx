import { ADULT_AGE, firstNameOf, handOverSchema } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { CodeSteps } from '@features/auth';
import { QueryScreen } from '@shared/components';
import { showToast } from '@shared/feedback';
import { useHandOver } from '../../services/familyMutations.js';
import { useFamilyMember } from '../../services/familyQueries.js';

export function HandOverScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('family');
  const query = useFamilyMember(params.childId);
  const handOver = useHandOver();

  function finish(child) {
    showToast(t('handOver.done', { name: firstNameOf(child) }));
    navigation.popTo('Family');
  }

  return (
    <QueryScreen title={t('handOver.open')} query={query}>
      {(child) => (
        <CodeSteps
          purpose="handOver"
          title={t('handOver.open')}
          intro={t(child.age < ADULT_AGE ? 'handOver.intro' : 'handOver.introAdult', {
            name: firstNameOf(child),
            age: ADULT_AGE,
          })}
          field={{ label: t('handOver.email', { name: firstNameOf(child) }), autoComplete: 'off' }}
          schema={handOverSchema.omit({ childId: true })}
          submitLabel={t('handOver.submit')}
          onSubmit={(proof) => handOver.run({ ...proof, childId: child.id })}
          onDone={() => finish(child)}
        />
      )}
    </QueryScreen>
  );
}
