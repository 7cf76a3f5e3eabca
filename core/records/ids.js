// Derived ids: two offline devices that create the same record give it the same id.
import { hexToBytes } from '@noble/hashes/utils.js';
import { v5 as createUuidV5 } from 'uuid';

// As a string, the namespace would be refused unless its version and variant bits are standard.
export const deriveId = (name, ownerId) =>
  createUuidV5(name, hexToBytes(ownerId.replaceAll('-', '')));

export const getPlanStateId = (planId) => deriveId('state', planId);

export const getPlanSkipId = (planId) => deriveId('skip', planId);

export const getApprovalRequestId = (planId) => deriveId('approval', planId);

export const getGiftPinId = (memberId) => deriveId('giftPin', memberId);

export const getOccurrenceId = (seriesId, date) => deriveId(date, seriesId);
