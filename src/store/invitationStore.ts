import { z } from 'zod';
import { invitationSchema } from '../../common/invitations';
import type { KeyValueStore } from '../shared/types/storage';
import { createPersistedStore, type PersistedStore } from './persistedStore';

const stateSchema = z.object({
  /** The last opened link, until it has been shown to a driver who can answer it. */
  pendingInvitation: invitationSchema.nullable().catch(null),
  /** True once the driver has been told what they need in order to answer it. */
  wasOffered: z.boolean().catch(false),
});

export type InvitationStore = PersistedStore<z.infer<typeof stateSchema>>;

export function createInvitationStore(
  keyValueStore: KeyValueStore,
): InvitationStore {
  return createPersistedStore({
    keyValueStore,
    storageKey: 'invitation',
    initialState: stateSchema.parse({}),
    schema: stateSchema,
  });
}
