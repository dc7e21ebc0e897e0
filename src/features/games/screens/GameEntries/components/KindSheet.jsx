import { SIDES } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Section, Sheet } from '@shared/components';

const ADDABLE_KINDS = ['goal', 'penalty', 'shot', 'goalieChange'];

export function KindSheet({ benches, onPick, onClose }) {
  const { t } = useTranslation('games');
  return (
    <Sheet title={t('entries.add')} onClose={onClose}>
      {SIDES.map((side) => (
        <Section key={side} title={benches[side].team.name}>
          <ButtonRow>
            {ADDABLE_KINDS.map((kind) => (
              <Button
                key={kind}
                kind="secondary"
                label={t(`kind.${kind}`)}
                aria-label={t('entry.line', { what: t(`kind.${kind}`), who: benches[side].team.name })}
                onPress={() => onPick({ kind, side })}
              />
            ))}
          </ButtonRow>
        </Section>
      ))}
    </Sheet>
  );
}
