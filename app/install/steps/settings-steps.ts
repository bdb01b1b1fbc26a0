export type SettingsControl = 'link' | 'add' | 'selected' | 'switchOn' | 'switchOff' | 'none';

/**
 * The control on the row that each step points at. The texts are in the locale files, under
 * `install.steps.<family>.<step>`.
 */
export const STEP_CONTROLS = {
  openSimSettings: 'link',
  addEsim: 'add',
  scanCode: 'link',
  enterCode: 'link',
  confirmInstall: 'link',
  nameLine: 'selected',
  keepNumber: 'selected',
  enableLine: 'switchOn',
  selectData: 'selected',
  enableRoaming: 'switchOn',
  avoidHomeCharges: 'switchOff',
  restart: 'switchOn',
  setApn: 'link',
  selectNetwork: 'switchOff',
  findLine: 'link',
  findEid: 'none',
  checkLock: 'none',
} as const satisfies Record<string, SettingsControl>;

export type SettingsStep = keyof typeof STEP_CONTROLS;
