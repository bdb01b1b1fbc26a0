export type ImagePicker = object;

export const phoneImagePicker: ImagePicker = {};
