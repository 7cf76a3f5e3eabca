import { findActiveMember } from '@plumjar/core';
import { useFamilyQuery } from './useFamilyQuery';
import { useSetting } from './useSettings';

/** The member whose plans are shown. Never null on a route with `needsMember`. */
export const useActiveMember = () => useFamilyQuery(findActiveMember, useSetting('activeMemberId'));
