/** What the stand-ins did, and how they should behave. Tests and the JavaScript console reach it as `standIns`. */
export const controls = {
  shared: [],
  settingsOpened: 0,
  deniedPermissions: [],
  uploadFails: false,
  uploadMs: 0,
  ...globalThis.standIns,
};

globalThis.standIns = controls;

export const isPermitted = (permission) => !controls.deniedPermissions.includes(permission);
