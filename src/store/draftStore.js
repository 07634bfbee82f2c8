import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/**
 * @typedef {object} Draft A request or a timesheet that the server does not hold yet.
 * @property {'request' | 'timesheet'} kind
 * @property {string} id The request's id, or the week's start date.
 * @property {string} [type] The request type.
 * @property {object} content The fields of the call that saves it.
 * @property {object[]} [documents] The attachments of a request, for display.
 * @property {number | null} baseVersion The server version that was edited; null for a new record.
 * @property {object[]} earlierContents Contents that this one replaces. Finding one of them on
 *   the server is not a conflict.
 * @property {{ code: string, params: object, fields: object } | null} failure Stops automatic sync.
 *
 * @typedef {object} FormSnapshot An open form with unsaved changes, stored by its route key.
 * @property {{ key: string, name: string, params?: object }} route
 * @property {object} values
 */

/** A change to the stored shape increments this and adds a `migrate` option below. */
const DRAFT_FORMAT_VERSION = 1;

const EMPTY_STATE = { drafts: {}, formSnapshots: {} };
const SIGNED_OUT_STORAGE = createJSONStorage(() => ({
  getItem: () => null,
  setItem: () => {},
  removeItem: () => {},
}));

export const useDraftStore = create(
  persist(() => EMPTY_STATE, {
    name: 'drafts',
    version: DRAFT_FORMAT_VERSION,
    storage: SIGNED_OUT_STORAGE,
    skipHydration: true,
  }),
);

export function closeDraftStore() {
  useDraftStore.persist.setOptions({ storage: SIGNED_OUT_STORAGE });
  useDraftStore.setState(EMPTY_STATE);
}

export async function openDraftStore(userStorage) {
  closeDraftStore();
  useDraftStore.persist.setOptions({ storage: createJSONStorage(() => userStorage) });
  await useDraftStore.persist.rehydrate();
  // rehydrate() ignores a failed read, and the next write would then replace the stored drafts.
  if (!useDraftStore.persist.hasHydrated()) throw new Error('reading the stored drafts failed');
}

export function useDraftCount() {
  return useDraftStore((state) => Object.keys(state.drafts).length);
}

function omitKey(object, omittedKey) {
  return Object.fromEntries(Object.entries(object).filter(([key]) => key !== omittedKey));
}

/** @returns {Draft | undefined} */
export function getDraft(id) {
  return useDraftStore.getState().drafts[id];
}

/** Resolves when the draft is in device storage. */
function storeDraft(draft) {
  return useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draft.id]: draft } }));
}

/** Does nothing if the user has discarded the draft in the meantime. */
export async function updateDraft(id, changes) {
  const draft = getDraft(id);
  if (draft) await storeDraft({ ...draft, ...changes });
}

/** Queues `draft`. `base` is the version and the content from which the edit started. */
export function saveDraft(draft, base) {
  const queuedDraft = getDraft(draft.id);
  return storeDraft({
    ...draft,
    baseVersion: queuedDraft ? queuedDraft.baseVersion : base.version,
    earlierContents: [...(queuedDraft?.earlierContents ?? []), base.content],
    failure: null,
  });
}

export function removeDraft(id) {
  return useDraftStore.setState(({ drafts }) => ({ drafts: omitKey(drafts, id) }));
}

export function removeAllDrafts() {
  return useDraftStore.setState(EMPTY_STATE);
}

export function saveFormSnapshot({ key, name, params }, values) {
  return useDraftStore.setState(({ formSnapshots }) => ({
    formSnapshots: { ...formSnapshots, [key]: { route: { key, name, params }, values } },
  }));
}

export function removeFormSnapshot(routeKey) {
  return useDraftStore.setState(({ formSnapshots }) => ({
    formSnapshots: omitKey(formSnapshots, routeKey),
  }));
}
