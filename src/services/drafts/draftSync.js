import { DRAFT_ENDPOINTS } from './draftEndpoints';
import { getDraft, removeDraft, updateDraft } from '../../store/draftStore';
import { getSignedInUserId } from '../../store/sessionStore';
import { HttpError } from '../api/HttpError';
import { deleteRequest } from '../api/requests';

const activeSyncs = new Map();

/** Distinguishes the app's own earlier write from a change made elsewhere. */
async function resolveConflict(draft, error) {
  const { findRecord, hasContent, writeRecord } = DRAFT_ENDPOINTS[draft.kind];
  const record = await findRecord(draft.id);
  const serverVersion = record?.version ?? null;
  const buildError = (code) =>
    new HttpError({ code, status: error.status, message: error.message });

  if (record && hasContent(record, draft.content)) return record;
  if (record && !record.allowedActions.includes('edit')) throw buildError('invalid_status');
  if (serverVersion === draft.baseVersion) throw buildError('missing_reference');
  if (record && draft.earlierContents.some((content) => hasContent(record, content))) {
    return writeRecord(draft, serverVersion);
  }

  // The user is shown the conflict. Saving again then replaces the server's content.
  await updateDraft(draft.id, {
    baseVersion: serverVersion,
    failure: { code: 'version_conflict' },
  });
  throw buildError('version_conflict');
}

async function writeDraft(draft) {
  try {
    return await DRAFT_ENDPOINTS[draft.kind].writeRecord(draft, draft.baseVersion);
  } catch (error) {
    if (error.isStale || error.code === 'not_found') return resolveConflict(draft, error);
    throw error;
  }
}

function isEditedSince(draft) {
  const currentDraft = getDraft(draft.id);
  return Boolean(currentDraft) && currentDraft.content !== draft.content && !currentDraft.failure;
}

async function uploadLatestContent(id, cacheRecord) {
  const draft = getDraft(id);
  let record;
  try {
    record = await writeDraft(draft);
    updateDraft(id, { baseVersion: record.version });
  } catch (error) {
    // The edit may have corrected what the server refused.
    if (error.isTransient || !isEditedSince(draft)) throw error;
  }
  if (isEditedSince(draft)) return uploadLatestContent(id, cacheRecord);

  const isDeleted = !getDraft(id) && draft.kind === 'request' && draft.baseVersion === null;
  if (isDeleted) await deleteRequest(record);
  else cacheRecord(record);
  removeDraft(id);
  return record;
}

async function runSync(id, cacheRecord, syncKey) {
  try {
    return await uploadLatestContent(id, cacheRecord);
  } catch (error) {
    const { code, params } = Object.values(error.fields ?? {})[0] ?? error;
    if (!error.isTransient) updateDraft(id, { failure: { code, params } });
    throw error;
  } finally {
    activeSyncs.delete(syncKey);
  }
}

/**
 * Uploads the queued draft and resolves to the server's record. The draft leaves the queue only
 * when the server holds its latest content. A refused draft stays, marked with its failure.
 * `cacheRecord` runs just before the draft leaves, so that no screen is without both.
 */
export function syncDraft(id, cacheRecord) {
  const syncKey = `${getSignedInUserId()}:${id}`;
  if (!activeSyncs.has(syncKey)) activeSyncs.set(syncKey, runSync(id, cacheRecord, syncKey));
  return activeSyncs.get(syncKey);
}
