import { useQuery } from '@tanstack/react-query';
import { useIsOnline } from '../data/index.js';
import { useServices } from '../libs/services.js';

/** A query for a stored file's address, which is null when the MediaStore cannot serve it. */
export function useMediaUrl(storageKey) {
  const { media } = useServices();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['media', storageKey],
    queryFn: () => media.urlFor(storageKey),
    // A look-up that failed runs again when the connection is back.
    enabled: ({ state }) => Boolean(storageKey) && (isOnline || state.status !== 'error'),
    staleTime: Infinity,
  });
}
