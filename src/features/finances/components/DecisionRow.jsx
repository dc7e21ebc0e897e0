import { Button, IconButton, ListRow } from '@shared/components';

/** Something that a treasurer settles with one tap. `accept` is a Button's props, and `reject` an IconButton's. */
export function DecisionRow({ accept, reject, lines, ...row }) {
  const actions = (
    <>
      <Button compact {...accept} />
      <IconButton icon="close" tone="muted" {...reject} />
    </>
  );
  return <ListRow subtitle={lines.join('\n')} actions={actions} {...row} />;
}
