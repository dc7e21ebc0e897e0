import { Avatar, Icon, ListRow } from '@shared/components';

/** One of the family, as a row to choose. */
export function PersonRadio({ person, isChosen, ...props }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isChosen}
      leading={<Avatar name={person.displayName} />}
      title={person.displayName}
      trailing={
        <Icon name={isChosen ? 'check-circle' : 'circle-outline'} tone={isChosen ? 'ink' : 'muted'} />
      }
      {...props}
    />
  );
}
