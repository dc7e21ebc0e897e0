import { byDueDate, EMPTY_KITTY } from '@rinkday/domain';
import { chunk, keyBy, partition, sortBy } from 'es-toolkit/array';
import { combineQueries, useLivePages, useLiveQueries, useLiveQuery } from '@shared/data';
import { useSession } from '@shared/session';
import {
  chargeDoc,
  closedChargesOf,
  kittyDoc,
  latestCharges,
  latestEntries,
  openChargesOf,
  paymentDetailsDoc,
  pendingSuggestions,
  priceItems,
  reportedCharges,
} from './financeApi.js';
import { financeKeys } from './financeKeys.js';

const SPOTS_PER_QUERY = 30;
const SUGGESTIONS_SHOWN = 3;

const orEmptyKitty = (kitty) => kitty ?? EMPTY_KITTY;

export const useKitty = (teamId) =>
  useLiveQuery({
    queryKey: financeKeys.kitty(teamId),
    source: (db) => kittyDoc(db, teamId),
    select: orEmptyKitty,
  });

export const useLedger = (teamId, category) =>
  useLivePages({
    queryKey: financeKeys.ledger(teamId, category),
    source: (db) => latestEntries(db, teamId, category),
  });

function toPriceList(items) {
  const [system, custom] = partition(items, (item) => item.kind === 'system');
  return {
    system: keyBy(system, (item) => item.systemCode),
    custom: custom.sort((a, b) => a.name.localeCompare(b.name)),
  };
}

/** `{ system, custom }`: the system items that have a price, by code, and the team's own by name. */
export const usePriceList = (teamId) =>
  useLiveQuery({
    queryKey: financeKeys.priceList(teamId),
    source: (db) => priceItems(db, teamId),
    select: toPriceList,
  });

export const usePaymentDetails = (teamId) =>
  useLiveQuery({
    queryKey: financeKeys.paymentDetails(teamId),
    source: (db) => paymentDetailsDoc(db, teamId),
  });

/** Reads one more than it shows, so that Show more is offered only when there is more. */
export function useSuggestedCharges(teamId) {
  const pages = useLivePages({
    queryKey: financeKeys.suggestions(teamId),
    source: (db) => pendingSuggestions(db, teamId),
    pageSize: SUGGESTIONS_SHOWN + 1,
  });
  return { ...pages, data: pages.hasMore ? pages.data.slice(0, -1) : pages.data };
}

const chargeQuery = (chargeId) => ({
  queryKey: financeKeys.charge(chargeId),
  source: (db) => chargeDoc(db, chargeId),
});

export const useCharge = (chargeId) => useLiveQuery(chargeQuery(chargeId));

export const useCharges = (chargeIds) => useLiveQueries(chargeIds.map(chargeQuery));

/** `filter` is `{ teamId, status }`, and perhaps a `spotId`. */
export const useTeamCharges = (filter) =>
  useLivePages({ queryKey: financeKeys.teamCharges(filter), source: (db) => latestCharges(db, filter) });

export const useReportedCharges = (teamId) =>
  useLiveQuery({
    queryKey: financeKeys.reportedCharges(teamId),
    source: (db) => reportedCharges(db, teamId),
  });

/** The family's spots in groups that one query can take, with those of archived and former teams last. */
function useSpotGroups() {
  const { access } = useSession();
  const teams = sortBy(Object.values(access.teams), [(team) => Number(team.archived)]);
  const spotIds = [...teams.flatMap((team) => Object.values(team.spots)), ...Object.keys(access.formerSpots)];
  return chunk(spotIds, SPOTS_PER_QUERY).map((group) => group.sort());
}

function mergeByDueDate(queries) {
  const { data, ...state } = combineQueries(queries);
  return { ...state, data: data?.flat().sort(byDueDate) };
}

/** What the user and their dependents owe, on every team. */
export const useMyOpenCharges = () =>
  useLiveQueries(
    useSpotGroups().map((spotIds) => ({
      queryKey: financeKeys.openCharges(spotIds),
      source: (db) => openChargesOf(db, spotIds),
    })),
    mergeByDueDate,
  );

export function useMyClosedCharges() {
  const [spotIds] = useSpotGroups();
  return useLivePages({
    queryKey: financeKeys.closedCharges(spotIds),
    source: (db) => closedChargesOf(db, spotIds),
    enabled: Boolean(spotIds),
  });
}
