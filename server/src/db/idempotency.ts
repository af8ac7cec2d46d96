import {and, eq} from 'drizzle-orm';
import {ApiError} from '../http/errors.js';
import {hashSha256} from '../lib/hash.js';
import type {Queryable} from './client.js';
import {findDatabaseError} from './errors.js';
import {creationRequests} from './schema/index.js';

type ResourceType = typeof creationRequests.$inferSelect.resourceType;

/**
 * Calls `create` unless an identical request has already succeeded, and returns whether it did.
 * A concurrent request with the same ID waits here until the first one's transaction ends.
 */
export async function createOnce(
  tx: Queryable,
  resourceType: ResourceType,
  request: {id: string},
  create: () => Promise<unknown>,
): Promise<boolean> {
  const bodyHash = hashSha256(JSON.stringify(request));
  const {rowCount} = await tx
    .insert(creationRequests)
    .values({resourceType, resourceId: request.id, bodyHash})
    .onConflictDoNothing();

  if (rowCount === 0) {
    const [firstRequest] = await tx.select().from(creationRequests).where(matchResource(resourceType, request.id));
    if (firstRequest?.bodyHash !== bodyHash) {
      throw createConflictError(resourceType, request.id);
    }
    return false;
  }

  await create().catch((error: unknown) => {
    // The ID belongs to a row that no request created, such as an automatic ledger entry.
    throw findDatabaseError(error)?.constraint?.endsWith('_pkey')
      ? createConflictError(resourceType, request.id)
      : error;
  });
  return true;
}

/** Makes the ID of a deleted resource available again. */
export async function deleteCreationRequest(tx: Queryable, resourceType: ResourceType, id: string): Promise<void> {
  await tx.delete(creationRequests).where(matchResource(resourceType, id));
}

function matchResource(resourceType: ResourceType, id: string) {
  return and(eq(creationRequests.resourceType, resourceType), eq(creationRequests.resourceId, id));
}

function createConflictError(resourceType: ResourceType, id: string): ApiError {
  return new ApiError('id_conflict', `id ${id} belongs to a different ${resourceType}`);
}
