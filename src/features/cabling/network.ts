import { createSelector } from 'reselect';
import type { CableRoute } from '../../core/model/cableRoute';
import type { HeadEnd } from '../../core/model/headEnd';
import type { ProjectDocument } from '../../core/model/projectDocument';
import { sortNaturally } from '../../core/units/naturalOrder';

/** The head-ends of all plans and their upstream links. It contains no cycle. */
export interface Network {
  /** In plan order, then label order. */
  readonly headEndsById: ReadonlyMap<string, HeadEnd>;
  readonly upstreamsById: ReadonlyMap<string, HeadEnd>;
  /** Keyed by `sourceHeadEndId`. */
  readonly uplinksById: ReadonlyMap<string, CableRoute>;
  /** The number of cables that end at each head-end, directly or through risers. */
  readonly usedPortCountsById: ReadonlyMap<string, number>;
}

type NetworkLinks = Pick<Network, 'headEndsById' | 'upstreamsById'>;

export interface CablePath {
  readonly risers: readonly HeadEnd[];
  /** The recorder or switch that the cable plugs into. */
  readonly terminal: HeadEnd | undefined;
}

export const selectPlans = (document: Pick<ProjectDocument, 'plans'>) => document.plans;

/** Lists the head-end with `headEndId`, then each one upstream of it. */
export function listUpstreamChain(network: NetworkLinks, headEndId: string | null): HeadEnd[] {
  const chain: HeadEnd[] = [];
  let headEnd = headEndId === null ? undefined : network.headEndsById.get(headEndId);
  while (headEnd) {
    chain.push(headEnd);
    headEnd = network.upstreamsById.get(headEnd.id);
  }
  return chain;
}

/** Follows a cable that is drawn to `headEndId` through any risers. */
export function traceCablePath(network: NetworkLinks, headEndId: string | null): CablePath {
  const chain = listUpstreamChain(network, headEndId);
  const terminal = chain.find(({ kind }) => kind !== 'riser');
  return { risers: terminal ? chain.slice(0, chain.indexOf(terminal)) : chain, terminal };
}

export function computeRiserLengthM({ risers }: CablePath): number {
  return risers.reduce((sum, riser) => sum + (riser.extraLengthM ?? 0), 0);
}

/** False when linking `headEndId` to `upstreamId` would create a cycle. */
export function canConnectUpstream(
  network: NetworkLinks,
  headEndId: string,
  upstreamId: string,
): boolean {
  return listUpstreamChain(network, upstreamId).every(({ id }) => id !== headEndId);
}

/** An uplink route overrides `upstreamHeadEndId`. A stored link that closes a cycle is ignored. */
export const selectNetwork = createSelector([selectPlans], (plans): Network => {
  const headEnds = plans.flatMap((planDocument) =>
    sortNaturally(planDocument.headEnds, ({ label }) => label),
  );
  const routes = plans.flatMap((planDocument) => planDocument.routes);
  const headEndsById = new Map(headEnds.map((headEnd) => [headEnd.id, headEnd]));

  const uplinksById = new Map<string, CableRoute>();
  for (const route of routes) {
    if (route.sourceHeadEndId) uplinksById.set(route.sourceHeadEndId, route);
  }

  const links = { headEndsById, upstreamsById: new Map<string, HeadEnd>() };
  for (const { id, upstreamHeadEndId } of headEnds) {
    const upstreamId = uplinksById.get(id)?.headEndId ?? upstreamHeadEndId;
    const upstream = upstreamId === undefined ? undefined : headEndsById.get(upstreamId);
    if (upstream && canConnectUpstream(links, id, upstream.id)) {
      links.upstreamsById.set(id, upstream);
    }
  }

  const usedPortCountsById = new Map<string, number>();
  for (const route of routes) {
    const { risers, terminal } = traceCablePath(links, route.headEndId);
    for (const { id } of terminal ? [...risers, terminal] : risers) {
      usedPortCountsById.set(id, (usedPortCountsById.get(id) ?? 0) + 1);
    }
  }
  return { ...links, uplinksById, usedPortCountsById };
});

/** Returns the message for the user when a new uplink route between two head-ends is invalid. */
export function getUplinkRefusal(
  document: Pick<ProjectDocument, 'plans'>,
  sourceHeadEndId: string,
  headEndId: string,
): string | undefined {
  const network = selectNetwork(document);
  const source = network.headEndsById.get(sourceHeadEndId);
  if (!source) throw new Error(`sourceHeadEndId ${sourceHeadEndId} is not in the project`);

  if (source.kind === 'riser') {
    return `Cables pass through ${source.label}. Choose where it leads in its details.`;
  }
  if (network.uplinksById.has(source.id)) return `${source.label} already has an uplink.`;
  if (!canConnectUpstream(network, source.id, headEndId)) {
    return `That would connect ${source.label} back to itself.`;
  }
  return undefined;
}
