export type EsimInstaller = object;

export const phoneEsimInstaller: EsimInstaller = {};
