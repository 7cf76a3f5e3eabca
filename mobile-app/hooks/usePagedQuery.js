import { useState } from 'react';
import { useFamilyQuery } from './useFamilyQuery';

/**
 * Runs a query that takes a `limit` and returns an object with `hasMore`. `page` keeps its last
 * value while more is loading, and starts again from `pageSize` rows when `params` changes.
 *
 * @returns {{ page: object | undefined, loadMore: () => void }}
 */
export function usePagedQuery(query, params, pageSize) {
  const paramsJson = JSON.stringify(params);
  const initialPaging = { paramsJson, limit: pageSize, previousPage: undefined };
  const [paging, setPaging] = useState(initialPaging);
  const hasNewParams = paging.paramsJson !== paramsJson;
  if (hasNewParams) setPaging(initialPaging);

  const { limit, previousPage } = hasNewParams ? initialPaging : paging;
  const loadedPage = useFamilyQuery(query, { ...params, limit });

  function loadMore() {
    if (!loadedPage?.hasMore) return;
    setPaging({ paramsJson, limit: limit + pageSize, previousPage: loadedPage });
  }

  return { page: loadedPage ?? previousPage, loadMore };
}
