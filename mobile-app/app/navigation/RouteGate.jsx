import { listMembers } from '@plumjar/core';
import { useStore } from 'zustand';
import { AppErrorBoundary } from '../../components';
import { ParentGate } from '../../features/parentLock';
import { useStores } from '../../services/AppContext';
import FirstRun from './FirstRun';

const selectHasMembers = ({ snapshot }) => listMembers(snapshot).length > 0;

/** Enforces a route's conditions, however the route was reached. */
export default function RouteGate({ route, children }) {
  // Unlike useFamilyQuery, this also updates a hidden screen, which must never render memberless.
  const hasMembers = useStore(useStores().familyStore, selectHasMembers);

  const screen =
    route.needsMember && !hasMembers ? (
      <FirstRun />
    ) : (
      <AppErrorBoundary>{children}</AppErrorBoundary>
    );
  return route.isOpenToChildren ? screen : <ParentGate>{screen}</ParentGate>;
}
