export const ACCOUNT_AGE = 16;
export const ADULT_AGE = 18;

/** Whole years on `when`, a day or an instant. */
export function ageOn(birthDate, when) {
  const years = Number(when.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return when.slice(5, 10) < birthDate.slice(5) ? years - 1 : years;
}

export const isMinor = (user, when) => ageOn(user.birthDate, when) < ADULT_AGE;
