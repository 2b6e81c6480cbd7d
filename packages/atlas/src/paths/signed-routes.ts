import type { Travel } from '@switchback/core';
import type { Extract, Tags } from '../extract';

export interface RouteRelation {
  id: string;
  tags: Tags;
  travel: Travel;
  /** All its ways, variants too. */
  wayIds: number[];
  mainWayIds: number[];
  /** The share of its main ways that the extract holds whole. */
  presentShare: number;
}

const TRAVEL = new Map<string | undefined, Travel>([
  ['hiking', 'foot'],
  ['foot', 'foot'],
  ['walking', 'foot'],
  ['running', 'foot'],
  ['mtb', 'bike'],
  ['bicycle', 'bike'],
]);
const SIDE_ROLE = /alternat|excursion|approach|connection|link|variant|shortcut|spur/;
const NOT_OPEN = /^(proposed|planned|construction|abandoned|disused)$/;

export function routeRelationsOf(extract: Extract): RouteRelation[] {
  const isWhole = (id: number): boolean =>
    extract.ways.get(id)?.nodeIds.every((nodeId) => extract.positionOf(nodeId)) ?? false;
  return [...extract.relations.values()].flatMap(({ id, tags, members }) => {
    const travel = TRAVEL.get(tags.route);
    if (tags.type !== 'route' || !travel || NOT_OPEN.test(tags.state ?? '')) return [];
    const ways = members.filter(({ type }) => type === 'way');
    const mainWayIds = [...new Set(ways.filter(({ role }) => !SIDE_ROLE.test(role)).map(({ ref }) => ref))];
    // A route of routes has no ways of its own: its parts are each taken by themselves.
    if (mainWayIds.length === 0) return [];
    const presentShare = mainWayIds.filter(isWhole).length / mainWayIds.length;
    return [{ id: `r${id}`, tags, travel, wayIds: ways.map(({ ref }) => ref), mainWayIds, presentShare }];
  });
}
