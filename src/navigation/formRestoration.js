import { removeFormSnapshot, useDraftStore } from '../store/draftStore';

function listSnapshotRoutes() {
  return Object.values(useDraftStore.getState().formSnapshots).map(({ route }) => route);
}

/** Reopens the forms that had unsaved changes when the app was killed or the session expired. */
export function buildRestoredState() {
  return { routes: [{ name: 'Tabs' }, ...listSnapshotRoutes()] };
}

export function removeClosedFormSnapshots(navigationState) {
  const openKeys = navigationState.routes.map((route) => route.key);
  for (const { key } of listSnapshotRoutes()) {
    if (!openKeys.includes(key)) removeFormSnapshot(key);
  }
}
