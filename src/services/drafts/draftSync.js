import { DRAFT_ENDPOINTS } from './draftEndpoints';
import { getDraft, removeDraft, updateDraft } from '../../store/draftStore';
import { getSignedInUserId } from '../../store/sessionStore';
import { HttpError } from '../api/HttpError';

const activeSyncs = new Map();

/** Tells the app's own earlier write, whose response was lost, from a change made elsewhere. */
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

async function uploadLatestContent(id, cacheRecord) {
  const draft = getDraft(id);
  const record = await writeDraft(draft);

  const currentDraft = getDraft(id);
  if (currentDraft && currentDraft.content !== draft.content) {
    updateDraft(id, { baseVersion: record.version });
    return uploadLatestContent(id, cacheRecord);
  }
  cacheRecord(record);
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
