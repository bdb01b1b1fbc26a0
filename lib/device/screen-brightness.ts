export type ScreenBrightness = object;

export const phoneScreenBrightness: ScreenBrightness = {};
