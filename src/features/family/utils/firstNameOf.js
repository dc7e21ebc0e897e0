export const firstNameOf = (person) => person.displayName.split(' ')[0];
