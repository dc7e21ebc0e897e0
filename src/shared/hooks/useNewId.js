import { useState } from 'react';
import { useServices } from '../libs/services.js';

/** One id for as long as a form is open, so that sending it twice creates one thing. */
export function useNewId() {
  const { newId } = useServices();
  return useState(() => newId())[0];
}
