import type { ChartPerson, OrgUnit } from '@parvis/core/api/company';
import type { Page } from '@parvis/core/api/schemas';
import type { Topic } from '@parvis/core/api/socket';
import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';
import type { ApiClient } from '../lib/apiClient';
import { useSession } from '../lib/session';
import { type ItemQuery, type ListQuery, useApiList } from './apiHooks';

const topics: Topic[] = ['company', 'people'];

export type ChartNode = OrgUnit | ChartPerson;

type ChildKind = 'units' | 'members' | 'reports';

/** One page of one kind of a node's children. */
type PageRequest = { kind: ChildKind; parentId: string; cursor?: string };

type RowPosition = { id: string; depth: number };
export type NodeRow = RowPosition & {
  node: ChartNode;
  hasChildren: boolean;
  isExpanded: boolean;
  toggleExpanded: () => void;
};

/** Represents a page that has no data yet. `query` is undefined until the page is requested. */
export type PendingRow = RowPosition & { query: ItemQuery<unknown> | undefined; requestPage: () => void };
export type ChartRow = NodeRow | PendingRow;

export function isUnit(node: ChartNode): node is OrgUnit {
  return 'childCount' in node;
}

export function useTopUnits(): ListQuery<OrgUnit> {
  return useApiList('GET /org-units', { query: { topLevel: 'true' } }, { topics });
}

/** Without `managerId`, lists the people at the top. */
export function useReportingLines(managerId?: string): ListQuery<ChartPerson> {
  return useApiList('GET /reporting-lines', { query: { managerId } }, { topics });
}

function listFirstPageRequests(node: ChartNode): PageRequest[] {
  const kinds: ChildKind[] = isUnit(node) ? ['members', 'units'] : ['reports'];
  return kinds.map((kind) => ({ kind, parentId: node.id }));
}

function countChildren(node: ChartNode, kind: ChildKind): number {
  if (!isUnit(node)) return node.reportCount;
  return kind === 'members' ? node.memberCount : node.childCount;
}

function getRequestKey({ kind, parentId, cursor = '' }: PageRequest): string {
  return `${kind}:${parentId}:${cursor}`;
}

function fetchChildren(api: ApiClient, { kind, parentId, cursor }: PageRequest): Promise<Page<ChartNode>> {
  switch (kind) {
    case 'units':
      return api.call('GET /org-units', { query: { parentId, cursor } });
    case 'members':
      return api.call('GET /org-units/:id/members', { params: { id: parentId }, query: { cursor } });
    case 'reports':
      return api.call('GET /reporting-lines', { query: { managerId: parentId, cursor } });
  }
}

/** Flattens the expanded part of the tree under `roots` into rows for one virtualized list. A sole root starts expanded. */
export function useChartRows(roots: ChartNode[]): ChartRow[] {
  const { api } = useSession();
  const [chosenNodes, setChosenNodes] = useState<ChartNode[] | null>(null);
  const [laterPageRequests, setLaterPageRequests] = useState<PageRequest[]>([]);
  const expandedNodes = chosenNodes ?? (roots.length === 1 ? roots : []);

  const requests = [...expandedNodes.flatMap(listFirstPageRequests), ...laterPageRequests];
  const queries = useQueries({
    queries: requests.map((request) => ({
      queryKey: ['org chart', request],
      queryFn: () => fetchChildren(api, request),
      meta: { topics },
    })),
  });
  const queryByRequestKey = new Map(
    requests.map((request, index) => [getRequestKey(request), queries[index]]),
  );

  function listPageRows(request: PageRequest, depth: number): ChartRow[] {
    const id = getRequestKey(request);
    const query = queryByRequestKey.get(id);
    if (!query?.data)
      return [{ id, depth, query, requestPage: () => setLaterPageRequests([...laterPageRequests, request]) }];
    const { items, nextCursor } = query.data;
    // A unit's members are leaves, since their reports are listed in their own units.
    const isLeaf = request.kind === 'members';
    const rows = items.flatMap((node) => listNodeRows(node, depth, isLeaf));
    return nextCursor ? [...rows, ...listPageRows({ ...request, cursor: nextCursor }, depth)] : rows;
  }

  // Pages that were fetched before and after a move can hold one node twice, or form a cycle.
  const visitedIds = new Set<string>();

  function listNodeRows(node: ChartNode, depth: number, isLeaf = false): ChartRow[] {
    if (visitedIds.has(node.id)) return [];
    visitedIds.add(node.id);
    const firstPageRequests = isLeaf
      ? []
      : listFirstPageRequests(node).filter(({ kind }) => countChildren(node, kind) > 0);
    const otherNodes = expandedNodes.filter(({ id }) => id !== node.id);
    const isExpanded = otherNodes.length < expandedNodes.length;
    const row: NodeRow = {
      id: node.id,
      depth,
      node,
      hasChildren: firstPageRequests.length > 0,
      isExpanded,
      toggleExpanded: () => setChosenNodes(isExpanded ? otherNodes : [...otherNodes, node]),
    };
    return isExpanded
      ? [row, ...firstPageRequests.flatMap((request) => listPageRows(request, depth + 1))]
      : [row];
  }

  return roots.flatMap((node) => listNodeRows(node, 0));
}
