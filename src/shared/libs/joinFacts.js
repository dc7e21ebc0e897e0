/** "21:00 · Ice Owls". Falsy facts are left out. */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');
